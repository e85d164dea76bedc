import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Sight } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { Icon, Row } from '@/design-system';
import { isSightFree } from '@/domain/guide';
import { useSightAccess } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

interface SightRowProps {
  sight: Sight;
  /** Where it is: a distance, or a destination's name. */
  locationText?: string;
}

export function SightRow({ sight, locationText }: SightRowProps): ReactElement {
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  const isFree = isSightFree(sight, useCatalogue());
  const isLocked = useSightAccess(sight.id) === 'locked';
  return (
    <Row
      leading={<Thumbnail images={sight.images} />}
      title={renderText(sight.name)}
      caption={joinParts(
        t(`sightTypes.${sight.sightType}`),
        t(isFree ? 'guide.free' : 'guide.inTour'),
        locationText,
      )}
      trailing={<Icon name={isLocked ? 'lock' : 'chevron-right'} size={18} color="muted" />}
      onPress={() => router.push(`/sights/${sight.id}`)}
    />
  );
}
