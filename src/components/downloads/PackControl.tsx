import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, Icon, ProgressBar } from '@/design-system';
import { LANGUAGE_NAMES } from '@/domain/language';
import type { PackRef } from '@/domain/packs';
import { getProgressPercent } from '@/domain/packsStatus';
import { useApp } from '@/hooks/useApp';
import { usePackStatus } from '@/hooks/usePackStatus';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { PackActions } from './PackActions';
import { formatPackSize, getStateAppearance, hasProgress } from './packDescription';
import { PackNextStep } from './PackNextStep';

interface PackControlProps {
  packRef: PackRef;
  /** Makes Download the screen's main button. */
  isPrimary?: boolean;
}

/** A full-width block with every state and action of one pack. A tour must be owned. */
export function PackControl({ packRef, isPrimary = false }: PackControlProps): ReactElement {
  const { downloads } = useApp().controllers;
  const translator = useTranslator();
  const { t } = translator;
  const status = usePackStatus(packRef);
  const sizeText = formatPackSize(status, translator);
  if (status.state === 'none' && status.isPublished) {
    return (
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="download"
        label={joinParts(t('downloads.download'), sizeText)}
        onPress={() => downloads.start(packRef)}
      />
    );
  }
  const { messageKey, icon, color } = getStateAppearance(status);
  return (
    <View className="gap-2">
      <View className="min-h-[54px] flex-row items-center gap-2">
        <Icon name={icon} color={color} />
        <View className="flex-1 pl-1">
          <AppText variant="row" color={color} aria-live="polite">
            {t(messageKey)}
          </AppText>
          <AppText variant="caption">{joinParts(LANGUAGE_NAMES[packRef.lang], sizeText)}</AppText>
        </View>
        {status.state !== 'none' && <PackActions packRef={packRef} status={status} />}
      </View>
      {hasProgress(status) && (
        <ProgressBar fraction={getProgressPercent(status) / 100} label={t(messageKey)} />
      )}
      <PackNextStep packRef={packRef} status={status} canOverrideCellular />
    </View>
  );
}
