import type { FileService } from '@/services/files';

import type { SwitchStore } from './switches';

const LOW_FREE_SPACE_BYTES = 10_000;

export function createSimulatedFiles(files: FileService, switches: SwitchStore): FileService {
  const failedPaths = new Set<string>();
  switches.subscribe(({ freeSpace }) => freeSpace !== 'full' && failedPaths.clear());

  function assertFreeSpace(path: string): void {
    if (switches.getState().freeSpace !== 'full') return;
    failedPaths.add(path);
    throw new Error(`cannot write "${path}": ENOSPC (No space left on device)`);
  }

  return {
    ...files,
    async write(path, content) {
      assertFreeSpace(path);
      await files.write(path, content);
    },
    async append(path, content) {
      assertFreeSpace(path);
      await files.append(path, content);
    },
    async getFreeSpaceBytes() {
      if (failedPaths.size > 0) return 0;
      const isLow = switches.getState().freeSpace === 'low';
      return isLow ? LOW_FREE_SPACE_BYTES : files.getFreeSpaceBytes();
    },
  };
}
