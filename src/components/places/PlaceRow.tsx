import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Place } from '@ambavi/contract';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { AppText, Icon, Row } from '@/design-system';
import { getEventDates } from '@/domain/events';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

import { PlaceTile } from './PlaceTile';

interface PlaceRowProps {
  place: Place;
  /** Where it is: a distance, or a destination's name. */
  locationText?: string;
}

export function PlaceRow({ place, locationText }: PlaceRowProps): ReactElement {
  const { t, formatDateRange } = useTranslator();
  const renderText = useCatalogueText();
  const dates = getEventDates(place);
  return (
    <Row
      leading={<PlaceTile category={place.category} />}
      title={renderText(place.name)}
      caption={joinParts(t(`places.${place.category}`), place.hoursText, locationText)}
      trailing={<Icon name="chevron-right" size={18} color="muted" />}
      onPress={() => router.push(`/places/${place.id}`)}
    >
      {dates && (
        <AppText variant="caption" color="warning">
          {formatDateRange(dates.startDate, dates.endDate)}
        </AppText>
      )}
    </Row>
  );
}
