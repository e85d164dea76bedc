import { RECORD_TYPES, type RecordType } from '@ambavi/contract';

import { formatPackKey } from '../database/draft.ts';
import type { PublicationPlan } from '../database/planPublication.ts';

function formatIds(action: string, ids: Record<RecordType, string[]>): string[] {
  return RECORD_TYPES.filter((type) => ids[type].length > 0).map(
    (type) => `${action} ${type} (${ids[type].length}): ${ids[type].join(', ')}`,
  );
}

export function formatPlan(plan: PublicationPlan): string {
  if (!plan.hasChanges) return 'No changes.';
  return [
    ...formatIds('Add', plan.addedIds),
    ...formatIds('Change', plan.changedIds),
    ...formatIds('Remove', plan.removedIds),
    ...plan.withdrawnTourIds.map((id) => `Withdraw tour ${id} (needs --allow-withdrawal)`),
    ...plan.productChangeTourIds.map(
      (id) => `Change the productId of tour ${id} (needs --allow-withdrawal)`,
    ),
    ...plan.packVersionChanges.map(
      (change) =>
        `Pack ${formatPackKey(change)}: version ${change.previousVersion} -> ${change.version}`,
    ),
  ].join('\n');
}
