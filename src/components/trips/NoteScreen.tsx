import { type ReactElement, useState } from 'react';

import { navigateBack } from '@/components/layout/BackButton';
import { AppText, TextField } from '@/design-system';
import { setNote } from '@/domain/trips/edits';
import type { TripItem } from '@/domain/trips/trip';
import { countCharacters, isNoteValid, MAX_NOTE_LENGTH } from '@/domain/trips/validation';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { useEditTrip } from '@/hooks/useTrips';

import { FormScreen } from './FormScreen';
import { getItemName } from './tripText';

export function NoteScreen({ item }: { item: TripItem }): ReactElement {
  const { t, localize } = useTranslator();
  const catalogue = useCatalogue();
  const editTrip = useEditTrip(item.tripId);
  const [text, setText] = useState(item.note ?? '');
  const isValid = isNoteValid(text);
  return (
    <FormScreen
      title={t('trips.note')}
      hasChanges={text.trim() !== (item.note ?? '')}
      canSave={isValid}
      onSave={() => (editTrip((trip) => setNote(trip, item.id, text)) ? navigateBack : null)}
    >
      <TextField
        multiline
        autoFocus
        label={localize(getItemName(catalogue, item))}
        placeholder={t('trips.notePlaceholder')}
        value={text}
        error={isValid ? undefined : t('trips.noteTooLong', { max: MAX_NOTE_LENGTH })}
        onChangeText={setText}
      />
      <AppText variant="caption" color={isValid ? 'muted' : 'error'} className="-mt-2 text-right">
        {`${countCharacters(text.trim())} / ${MAX_NOTE_LENGTH}`}
      </AppText>
    </FormScreen>
  );
}
