import type { ReactElement } from 'react';

import { IconButton, type IconName } from '@/design-system';
import type { PackRef } from '@/domain/packs';
import type { PackState, PackStatus } from '@/domain/packsStatus';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import type { MessageKey } from '@/i18n/translator';

import { getPackOwner } from './packDescription';
import { PackRemovalButton } from './PackRemovalButton';

interface MainAction {
  method: 'start' | 'pause' | 'resume';
  icon: IconName;
  messageKey: MessageKey;
}

const PAUSE_ACTION: MainAction = { method: 'pause', icon: 'pause', messageKey: 'downloads.pause' };
const MAIN_ACTIONS: Record<PackState, MainAction | null> = {
  none: { method: 'start', icon: 'download', messageKey: 'downloads.download' },
  queued: PAUSE_ACTION,
  downloading: PAUSE_ACTION,
  paused: { method: 'resume', icon: 'play', messageKey: 'downloads.resume' },
  failed: { method: 'resume', icon: 'refresh-cw', messageKey: 'downloads.retry' },
  outdated: { method: 'start', icon: 'download', messageKey: 'downloads.update' },
  done: null,
};

interface PackActionsProps {
  packRef: PackRef;
  status: PackStatus;
  /** Added to each accessibility label, where a screen lists several packs. */
  labelSuffix?: string;
}

/** The round buttons of a pack: its next step, and Cancel or Delete. */
export function PackActions({ packRef, status, labelSuffix }: PackActionsProps): ReactElement {
  const { downloads } = useApp().controllers;
  const translator = useTranslator();
  const { name } = getPackOwner(useCatalogue(), packRef, translator);
  const action = MAIN_ACTIONS[status.state];
  const formatLabel = (label: string): string => (labelSuffix ? `${label}: ${labelSuffix}` : label);
  return (
    <>
      {action && (
        <IconButton
          icon={action.icon}
          label={formatLabel(translator.t(action.messageKey))}
          isDisabled={status.state === 'none' && !status.isPublished}
          onPress={() => downloads[action.method](packRef)}
        />
      )}
      {status.state !== 'none' && (
        <PackRemovalButton
          packRef={packRef}
          name={name}
          status={status}
          formatLabel={formatLabel}
        />
      )}
    </>
  );
}
