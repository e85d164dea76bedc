import { AppState, type AppStateStatus } from 'react-native';

let listeners: ((state: AppStateStatus) => void)[] = [];

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}

export function resetAppState() {
  listeners = [];
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.push(listener);
    return { remove() {} };
  };
}
