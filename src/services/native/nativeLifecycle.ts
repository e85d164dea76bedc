import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '../emitter';
import type { LifecycleService } from '../lifecycle';

/** iOS is `inactive` under a permission dialog or the store's sheet, with the app still visible. */
function isVisible(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createNativeLifecycle(): LifecycleService {
  const changes = createEmitter<boolean>();
  let isForeground = isVisible(AppState.currentState);
  AppState.addEventListener('change', (state) => {
    if (isVisible(state) === isForeground) return;
    isForeground = isVisible(state);
    changes.emit(isForeground);
  });
  return { isForeground: () => isForeground, subscribe: changes.subscribe };
}
