import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/design-system';
import type { PackRef } from '@/domain/packs';
import { getProgressPercent } from '@/domain/packsStatus';
import { usePackStatus } from '@/hooks/usePackStatus';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { getStateAppearance, hasProgress } from './packDescription';

/** A pack's state in one line, for a tour's row. */
export function PackBadge({ packRef }: { packRef: PackRef }): ReactElement | null {
  const { t } = useTranslator();
  const status = usePackStatus(packRef);
  if (status.state === 'none') return null;
  const { messageKey, icon, color } = getStateAppearance(status);
  const percent = getProgressPercent(status);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} className="shrink">
        {joinParts(t(messageKey), hasProgress(status) && percent > 0 && `${percent}%`)}
      </AppText>
    </View>
  );
}
