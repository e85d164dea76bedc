import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/common/Thumbnail';
import { AppText, ProgressBar, Row, useIsNarrowWindow } from '@/design-system';
import { LANGUAGE_NAMES } from '@/domain/language';
import type { PackRef } from '@/domain/packs';
import { getProgressPercent } from '@/domain/packsStatus';
import { useCatalogue } from '@/hooks/useCatalogue';
import { usePackStatus } from '@/hooks/usePackStatus';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { PackActions } from './PackActions';
import { formatPackSize, getPackOwner, getStateAppearance, hasProgress } from './packDescription';
import { PackNextStep } from './PackNextStep';

export function PackRow({ packRef }: { packRef: PackRef }): ReactElement {
  const translator = useTranslator();
  const status = usePackStatus(packRef);
  const { name, images } = getPackOwner(useCatalogue(), packRef, translator);
  const { messageKey, color } = getStateAppearance(status);
  const languageName = LANGUAGE_NAMES[packRef.lang];
  const isStateInSectionTitle =
    status.state === 'done' || (status.state === 'none' && status.isPublished);
  const isNarrow = useIsNarrowWindow();
  const ownerPath = packRef.packType === 'tour' ? 'tours' : 'destinations';
  return (
    <View>
      <Row
        title={name}
        leading={<Thumbnail images={images} />}
        onPress={() => router.push(`/${ownerPath}/${packRef.ownerId}`)}
        actions={
          <View className={`gap-2 ${isNarrow ? 'flex-col py-3' : 'flex-row'}`}>
            <PackActions
              packRef={packRef}
              status={status}
              labelSuffix={`${name}, ${languageName}`}
            />
          </View>
        }
      >
        {!isStateInSectionTitle && (
          <AppText variant="caption" color={color}>
            {translator.t(messageKey)}
          </AppText>
        )}
        <AppText variant="caption">
          {joinParts(languageName, formatPackSize(status, translator))}
        </AppText>
        {hasProgress(status) && (
          <View className="pt-1">
            <ProgressBar fraction={getProgressPercent(status) / 100} label={name} />
          </View>
        )}
      </Row>
      <PackNextStep packRef={packRef} status={status} />
    </View>
  );
}
