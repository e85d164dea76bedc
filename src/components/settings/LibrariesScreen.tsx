import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { Row } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

import libraryLicences from './libraryLicences.json';

export function LibrariesScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <ScreenHeader hasBackButton title={t('about.libraries')} />
      <FlatList
        data={Object.entries(libraryLicences)}
        keyExtractor={([name]) => name}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: [name, licence] }) => <Row title={name} caption={licence} />}
      />
    </Screen>
  );
}
