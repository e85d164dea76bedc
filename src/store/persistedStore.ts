import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageService } from '@/services/storage';

import type { StorageIssue, StorageIssueStore } from './storageIssueStore';
import {
  parseVersionedValue,
  serializeVersionedValue,
  type VersionedFormat,
} from './versionedValue';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Writes any unsaved change. Resolves to whether the current state is in storage. */
  flush(): Promise<boolean>;
}

export interface Persistence {
  storage: StorageService;
  issues: StorageIssueStore;
}

interface StoreFormat<State> extends VersionedFormat<State> {
  key: string;
  initialState: State;
}

/** Copies `value` to the first free backup key, so that no earlier backup is overwritten. */
async function backUpValue(storage: StorageService, key: string, value: string): Promise<void> {
  for (let index = 1; ; index += 1) {
    const backupKey = `${key}.backup.${index}`;
    const backup = await storage.getItem(backupKey);
    if (backup === value) return;
    if (backup === null) return storage.setItem(backupKey, value);
  }
}

async function loadState<State>(
  storage: StorageService,
  format: StoreFormat<State>,
): Promise<{ state: State; issue?: StorageIssue }> {
  try {
    const value = await storage.getItem(format.key);
    if (value === null) return { state: format.initialState };
    const result = parseVersionedValue(format, value);
    if (result.status === 'loaded') return { state: result.state };
    if (result.status === 'corrupt') await backUpValue(storage, format.key, value);
    return { state: format.initialState, issue: result.status };
  } catch {
    return { state: format.initialState, issue: 'readFailed' };
  }
}

/** Loads and validates one store, then saves each change as `{version, state}` under `format.key`. */
export async function openPersistedStore<State>(
  { storage, issues }: Persistence,
  format: StoreFormat<State>,
): Promise<PersistedStore<State>> {
  const { key } = format;
  const { state, issue } = await loadState(storage, format);
  if (issue) issues.setState({ [key]: issue });
  const isReadOnly = issue === 'newerVersion' || issue === 'readFailed';
  const store = createStore(() => state);
  // A corrupt value is replaced at once, so that the next launch does not report it again.
  let savedState = issue === 'corrupt' ? undefined : state;
  let lastWrite = Promise.resolve(true);

  async function writeLatestState(): Promise<boolean> {
    const latestState = store.getState();
    if (latestState === savedState) return true;
    if (isReadOnly) return false;
    try {
      await storage.setItem(key, serializeVersionedValue(format, latestState));
    } catch {
      issues.setState({ [key]: 'writeFailed' });
      return false;
    }
    savedState = latestState;
    if (issues.getState()[key] === 'writeFailed') issues.setState({ [key]: undefined });
    return true;
  }

  function flush(): Promise<boolean> {
    lastWrite = lastWrite.then(writeLatestState);
    return lastWrite;
  }

  store.subscribe(() => void flush());
  await flush();
  return { ...store, flush };
}
