import { type ReactElement, useState } from 'react';

import { LocationExplanationSheet } from '@/components/location/LocationExplanationSheet';
import { AppText, Icon, Row } from '@/design-system';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

/** iOS lists a permission in the system settings only after the app has asked for it once. */
export function LocationSettings(): ReactElement {
  const { device } = useApp().services;
  const { t } = useTranslator();
  const access = useAppStore('location', (state) => state.access);
  const [isExplaining, setIsExplaining] = useState(false);
  const canAsk = access === 'undetermined';
  return (
    <>
      <Row
        leading={<Icon name="map-pin" color="muted" />}
        title={t('settings.location')}
        caption={t(access === 'granted' ? 'settings.locationGranted' : `location.${access}`)}
        captionColor={access === 'granted' ? 'muted' : 'warning'}
        trailing={
          <Icon name={canAsk ? 'chevron-right' : 'external-link'} size={18} color="muted" />
        }
        onPress={() => (canAsk ? setIsExplaining(true) : void device.openSystemSettings())}
      >
        <AppText variant="caption" weight="semibold" color="body">
          {t(canAsk ? 'settings.allowLocation' : 'settings.openSystemSettings')}
        </AppText>
      </Row>
      {isExplaining && <LocationExplanationSheet onClose={() => setIsExplaining(false)} />}
    </>
  );
}
