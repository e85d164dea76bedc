import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AddToTripSheet } from '@/components/trips/AddToTripSheet';
import { Button } from '@/design-system';
import type { ItemRef } from '@/domain/trips/trip';
import { useTranslator } from '@/hooks/useTranslator';

/** "Add to trip" and "Directions" for a sight or a place. */
export function VisitActions({ refType, refId }: ItemRef): ReactElement {
  const { t } = useTranslator();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button icon="plus" label={t('common.addToTrip')} isInRow onPress={() => setIsAdding(true)} />
      <Button
        icon="corner-up-right"
        label={t('common.directions')}
        isInRow
        onPress={() => router.push(`/map?${refType}Id=${refId}`)}
      />
      {isAdding && (
        <AddToTripSheet items={[{ refType, refId }]} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}
