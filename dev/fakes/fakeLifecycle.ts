import { createEmitter } from '@/services/emitter';
import type { LifecycleService } from '@/services/lifecycle';

export interface FakeLifecycle extends LifecycleService {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      changes.emit(isForeground);
    },
  };
}
