import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * - `writeFailed`: the latest change is in memory only.
 * - `corrupt`: the stored value was copied to a backup key, and the store restarted empty.
 * - `newerVersion`, `readFailed`: the stored value is left untouched, so no change is saved.
 */
export type StorageIssue = 'writeFailed' | 'corrupt' | 'newerVersion' | 'readFailed';

/** Keyed by storage key. */
export type StorageIssueStore = StoreApi<Record<string, StorageIssue | undefined>>;

export function createStorageIssueStore(): StorageIssueStore {
  return createStore(() => ({}));
}
