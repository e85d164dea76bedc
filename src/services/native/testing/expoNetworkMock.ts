export const NetworkStateType = {
  NONE: 'NONE',
  WIFI: 'WIFI',
  ETHERNET: 'ETHERNET',
  CELLULAR: 'CELLULAR',
};

let state = { type: 'WIFI', isConnected: true };
let listener: (newState: typeof state) => void = () => {};

/** Android reports `isConnected: false` for a connected network of type `UNKNOWN`. */
export function setNetworkType(type: string) {
  state = { type, isConnected: type !== 'NONE' && type !== 'UNKNOWN' };
  listener(state);
}

export async function getNetworkStateAsync() {
  return state;
}

export function addNetworkStateListener(newListener: typeof listener) {
  listener = newListener;
}
