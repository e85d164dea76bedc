import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { deleteTrip } from '@/controllers/trips/tripCommands';
import { ConfirmSheet, IconButton, Sheet, showToast } from '@/design-system';
import type { Trip } from '@/domain/trips/trip';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

import { ActionRow } from './ActionRow';
import { formatTripForSharing } from './tripText';

/** The editor's menu button, with its sheets. */
export function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const { stores, services } = useApp();
  const catalogue = useCatalogue();
  const translator = useTranslator();
  const { t } = translator;
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openForm(): void {
    closeSheet();
    router.push(`/trips/${trip.id}/edit`);
  }

  function shareTrip(): void {
    closeSheet();
    services.device
      .shareText(formatTripForSharing(trip, catalogue, translator))
      .catch(() => showToast(t('trips.shareFailed'), { tone: 'error' }));
  }

  function confirmDeletion(): void {
    router.dismissTo('/trips');
    deleteTrip(stores, trip.id);
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('trips.options')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={trip.name} onClose={closeSheet}>
          <View>
            <ActionRow icon="edit-2" label={t('trips.editTrip')} onPress={openForm} />
            <ActionRow icon="share" label={t('trips.share')} onPress={shareTrip} />
            <ActionRow
              isDestructive
              icon="trash-2"
              label={t('trips.delete')}
              onPress={() => setOpenSheet('deletion')}
            />
          </View>
        </Sheet>
      )}
      {openSheet === 'deletion' && (
        <ConfirmSheet
          title={t('trips.deleteTitle')}
          body={t('trips.deleteBody', { name: trip.name })}
          confirmLabel={t('trips.delete')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
