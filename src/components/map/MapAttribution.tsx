import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

interface MapAttributionProps {
  attribution: 'schematic' | 'openStreetMap' | 'notDownloaded' | null;
  bottomInset: number;
}

export function MapAttribution({
  attribution,
  bottomInset,
}: MapAttributionProps): ReactElement | null {
  const { t } = useTranslator();
  if (!attribution) return null;
  return (
    <View
      className="pointer-events-none absolute left-2 rounded-full bg-background/80 px-2 py-0.5"
      style={{ bottom: bottomInset + 6 }}
    >
      <AppText
        variant="micro"
        weight="regular"
        color={attribution === 'notDownloaded' ? 'warning' : 'body'}
      >
        {attribution === 'openStreetMap' ? '© OpenStreetMap contributors' : t(`map.${attribution}`)}
      </AppText>
    </View>
  );
}
