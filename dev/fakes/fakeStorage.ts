import type { StorageService } from '@/services/storage';

export interface FakeStorage extends StorageService {
  values: Map<string, string>;
  isFailingWrites: boolean;
  maxValueLength: number;
}

const ANDROID_MAX_VALUE_LENGTH = 2_000_000;

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(),
    isFailingWrites: false,
    maxValueLength: ANDROID_MAX_VALUE_LENGTH,
    getItem: async (key) => storage.values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFailingWrites) throw new Error(`cannot write "${key}": isFailingWrites is set`);
      if (value.length > storage.maxValueLength) {
        throw new Error(`cannot write "${key}": length ${value.length} exceeds maxValueLength`);
      }
      storage.values.set(key, value);
    },
  };
  return storage;
}
