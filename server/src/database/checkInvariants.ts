import { getMediaFileName, type Tour } from '@ambavi/contract';

import { formatPackKey } from './draft.ts';
import type { ResolvedDraft } from './resolveDraft.ts';

/** An access token opens one tour, so a product id must identify one. */
function findSharedProductIds(tours: Tour[]): string[] {
  return tours.flatMap((tour) => {
    const first = tours.find(({ productId }) => productId === tour.productId);
    if (!first || first === tour) return [];
    const problem = `tours "${first.id}" and "${tour.id}" share productId "${tour.productId}"`;
    return tour.isWithdrawn
      ? [`${problem}, which stays with "${tour.id}" although its file was removed or renamed`]
      : [problem];
  });
}

function findAudioSharedWithFreeSights({ records, audioFiles }: ResolvedDraft): string[] {
  const paidSightIds = new Set(records.tours.flatMap((tour) => tour.stopIds));
  const fileByName = new Map(audioFiles.map((file) => [file.fileName, file]));
  return records.sights
    .filter((sight) => !paidSightIds.has(sight.id))
    .flatMap((sight) =>
      Object.entries(sight.audio).flatMap(([lang, track]) => {
        const tourId = fileByName.get(getMediaFileName(track.url))?.tourIds[0];
        return tourId
          ? [`free sight "${sight.id}": audio.${lang} is also paid audio of tour "${tourId}"`]
          : [];
      }),
    );
}

function findUnreachablePackAudio({ packRows, audioFiles }: ResolvedDraft): string[] {
  const fileByName = new Map(audioFiles.map((file) => [file.fileName, file]));
  return packRows
    .filter((pack) => !pack.isRemoved)
    .flatMap((pack) =>
      pack.files.flatMap(({ url, fileType }) => {
        if (fileType !== 'audio') return [];
        const tourIds = fileByName.get(getMediaFileName(url))?.tourIds;
        const isReachable =
          pack.packType === 'guide' ? tourIds?.length === 0 : tourIds?.includes(pack.ownerId);
        return isReachable
          ? []
          : [`pack ${formatPackKey(pack)}: ${url} is not audio that its users may download`];
      }),
    );
}

/** Throws if committing `resolved` would give paid audio away or make a pack undownloadable. */
export function checkInvariants(resolved: ResolvedDraft): void {
  const problems = [
    ...findSharedProductIds(resolved.records.tours),
    ...findAudioSharedWithFreeSights(resolved),
    ...findUnreachablePackAudio(resolved),
  ];
  if (problems.length > 0) throw new Error(['Invalid publication:', ...problems].join('\n  '));
}
