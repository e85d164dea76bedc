import { z } from 'zod';

import { packManifestSchema } from '@ambavi/contract';

import { type InstalledPack, packRefSchema, type PackSummary, sumSizeBytes } from './packs';

const packErrorSchema = z.enum(['notEnoughStorage', 'notOwned', 'unavailable', 'downloadFailed']);
export type PackError = z.infer<typeof packErrorSchema>;

/** A requested download. It ends when the pack is installed or the request is cancelled. */
export const packTransferSchema = z.object({
  ref: packRefSchema,
  /** A running transfer is stored as `queued`, so that it resumes after a restart. */
  state: z.enum(['queued', 'paused', 'failed']),
  error: packErrorSchema.nullable(),
  allowsAnyNetwork: z.boolean(),
  /** As of the latest time that the transfer started or stopped. */
  bytesDone: z.int().nonnegative(),
  /** `null` until the server has sent it. */
  manifest: packManifestSchema.nullable(),
});
export type PackTransfer = z.infer<typeof packTransferSchema>;

export type PackState =
  'none' | 'queued' | 'downloading' | 'paused' | 'done' | 'failed' | 'outdated';

/** `unknownNetwork` may be Wi-Fi behind a VPN, so the user can override it. */
export type WaitReason = 'offline' | 'cellular' | 'unknownNetwork';

export interface NetworkPolicy {
  connectionType: 'none' | 'wifi' | 'cellular' | 'unknown';
  wifiOnly: boolean;
}

export interface PackStatus {
  state: PackState;
  /** Stays true while an update is queued, downloading, paused or failed. */
  isInstalled: boolean;
  /** Whether the server offers this pack. */
  isPublished: boolean;
  bytesDone: number;
  bytesTotal: number;
  error: PackError | null;
  /** Why a `queued` pack is not downloading; `null` when it only waits for another pack. */
  waitReason: WaitReason | null;
}

export interface PackStatusInput {
  summary: PackSummary | undefined;
  installed: InstalledPack | undefined;
  transfer: PackTransfer | undefined;
  /** `null` unless this pack's transfer is running. */
  activeBytesDone: number | null;
  policy: NetworkPolicy;
}

export function getWaitReason(
  { connectionType, wifiOnly }: NetworkPolicy,
  allowsAnyNetwork: boolean,
): WaitReason | null {
  if (connectionType === 'none') return 'offline';
  if (connectionType === 'wifi' || !wifiOnly || allowsAnyNetwork) return null;
  return connectionType === 'cellular' ? 'cellular' : 'unknownNetwork';
}

export function getPackStatus(input: PackStatusInput): PackStatus {
  const { summary, installed, transfer, activeBytesDone, policy } = input;
  const status: PackStatus = {
    state: 'none',
    isInstalled: installed !== undefined,
    isPublished: summary !== undefined,
    bytesDone: 0,
    bytesTotal: summary?.sizeBytes ?? 0,
    error: null,
    waitReason: null,
  };
  if (transfer) {
    const isQueued = transfer.state === 'queued';
    const waitReason = isQueued ? getWaitReason(policy, transfer.allowsAnyNetwork) : null;
    const isDownloading = isQueued && waitReason === null && activeBytesDone !== null;
    return {
      ...status,
      state: isDownloading ? 'downloading' : transfer.state,
      bytesDone: activeBytesDone ?? transfer.bytesDone,
      bytesTotal: transfer.manifest ? sumSizeBytes(transfer.manifest.files) : status.bytesTotal,
      error: transfer.error,
      waitReason,
    };
  }
  if (!installed) return status;
  if (summary && summary.version > installed.manifest.version) {
    return { ...status, state: 'outdated' };
  }
  const sizeBytes = sumSizeBytes(installed.manifest.files);
  return { ...status, state: 'done', bytesDone: sizeBytes, bytesTotal: sizeBytes };
}

export function getProgressPercent({ bytesDone, bytesTotal }: PackStatus): number {
  return bytesTotal === 0 ? 0 : Math.min(100, Math.floor((100 * bytesDone) / bytesTotal));
}
