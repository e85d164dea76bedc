import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system';
import { type Leg, sumLegs } from '@/domain/trips/legs';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';
import type { Translator } from '@/i18n/translator';

/** Legs that are too far to walk are totalled apart, or one drive would add hours of walking. */
function describeLegs(legs: Leg[], translator: Translator): { heading: string; caption: string } {
  const { t, formatDistance, formatDuration } = translator;
  const walkedLegs = legs.filter((leg) => !leg.isTooFarToWalk);
  const walked = sumLegs(walkedLegs);
  const far = sumLegs(legs.filter((leg) => leg.isTooFarToWalk));
  const distance = formatDistance(far.distanceM);
  if (walkedLegs.length === 0) {
    return {
      heading: t('trips.byTransport', { distance }),
      caption: t('trips.onFoot', { duration: formatDuration(far.durationMin) }),
    };
  }
  return {
    heading: joinParts(formatDistance(walked.distanceM), formatDuration(walked.durationMin)),
    caption: far.distanceM > 0 ? t('trips.plusTransport', { distance }) : '',
  };
}

/** `legs` is not empty. `action` goes beside the figures. */
export function DayTotals({ legs, action }: { legs: Leg[]; action?: ReactNode }): ReactElement {
  const translator = useTranslator();
  const { heading, caption } = describeLegs(legs, translator);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="max-w-full">
        <AppText variant="heading" color="accent">
          {heading}
        </AppText>
        {caption !== '' && <AppText variant="caption">{caption}</AppText>}
        {sumLegs(legs).isApproximate && (
          <AppText variant="caption" color="warning">
            {translator.t('common.approximate')}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}
