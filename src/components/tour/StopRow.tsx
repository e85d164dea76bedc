import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Sight } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { describeMissingAudio } from '@/components/common/describeMissingAudio';
import { Thumbnail } from '@/components/common/Thumbnail';
import { Icon, NumberBadge, Row } from '@/design-system';
import { useSightAccess } from '@/hooks/useAccess';
import { useTranslator } from '@/hooks/useTranslator';
import { formatClock, joinParts } from '@/i18n/formatters';

export function StopRow({ sight, number }: { sight: Sight; number: number }): ReactElement {
  const translator = useTranslator();
  const { t, lang } = translator;
  const renderText = useCatalogueText();
  const access = useSightAccess(sight.id);
  const track = sight.audio[lang];
  const audioCaption = track
    ? t('tour.audioLength', { duration: formatClock(track.durationSec) })
    : describeMissingAudio(sight, translator);
  return (
    <Row
      leading={
        <>
          <NumberBadge number={number} isHighlighted={access !== 'locked'} />
          <Thumbnail images={sight.images} />
        </>
      }
      title={renderText(sight.name)}
      caption={
        access === 'preview'
          ? t('tour.freePreview')
          : joinParts(access === 'locked' && t('tour.locked'), audioCaption)
      }
      trailing={
        <Icon name={access === 'locked' ? 'lock' : 'chevron-right'} size={18} color="muted" />
      }
      onPress={() => router.push(`/sights/${sight.id}`)}
    />
  );
}
