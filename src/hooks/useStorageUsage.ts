import { useEffect, useMemo } from 'react';

import { sumSizeBytes } from '@/domain/packs';

import { useApp } from './useApp';
import { useAppStore } from './useAppStore';

export interface StorageUsage {
  /** The installed packs, with each shared file counted once. */
  usedBytes: number;
  /** `null` until the phone has reported it. */
  freeBytes: number | null;
}

export function useStorageUsage(): StorageUsage {
  const { downloads } = useApp().controllers;
  const installedByKey = useAppStore('packs', (packs) => packs.installedByKey);
  const freeBytes = useAppStore('packs', (packs) => packs.freeBytes);
  const usedBytes = useMemo(
    () => sumSizeBytes(Object.values(installedByKey).flatMap((pack) => pack.manifest.files)),
    [installedByKey],
  );

  useEffect(() => void downloads.measureFreeSpace(), [downloads]);

  return { usedBytes, freeBytes };
}
