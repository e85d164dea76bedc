import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { Button, EmptyState, SectionTitle } from '@/design-system';
import { getPackKey } from '@/domain/packs';
import { usePackGroups } from '@/hooks/usePackGroups';
import { useTranslator } from '@/hooks/useTranslator';

import { PackRow } from './PackRow';
import { WaitBanner } from './WaitBanner';
import { WifiOnlyRow } from './WifiOnlyRow';

const GROUP_NAMES = ['inProgress', 'ready', 'available'] as const;

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslator();
  const groups = usePackGroups();
  const sections = GROUP_NAMES.map((key) => ({ key, data: groups[key] })).filter(
    ({ data }) => data.length > 0,
  );
  return (
    <Screen isInTabs>
      <ScreenHeader title={t('downloads.title')} />
      <SectionList
        sections={sections}
        keyExtractor={getPackKey}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionTitle title={t(`downloads.${section.key}`)} />
        )}
        renderItem={({ item }) => <PackRow packRef={item} />}
        ListHeaderComponent={
          <>
            <WaitBanner />
            <WifiOnlyRow />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            picture="city"
            title={t('downloads.emptyTitle')}
            body={t('downloads.emptyBody')}
          >
            <Button
              variant="primary"
              icon="compass"
              label={t('common.goHome')}
              onPress={() => router.navigate('/')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
