import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { AppText, SectionTitle } from '@/design-system';
import { listCreditedPhotos } from '@/domain/photoCredits';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

import libraryLicences from './libraryLicences.json';
import { LinkRow } from './LinkRow';

const PRIVACY_TOPICS = ['Account', 'Location', 'Purchases', 'Network'] as const;

// prettier-ignore
const CREDITS = [
  { title: 'OpenStreetMap', note: 'openStreetMap', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { title: 'Protomaps', note: 'protomaps', icon: 'layers', url: 'https://protomaps.com' },
  { title: 'eSpeak NG', note: 'speech', icon: 'volume-2', url: 'https://github.com/espeak-ng/espeak-ng' },
  { title: 'Inter', note: 'font', icon: 'type', url: 'https://rsms.me/inter/' },
  { title: 'Noto Sans, Noto Sans Georgian', note: 'font', icon: 'type', url: 'https://notofonts.github.io' },
  { title: 'Feather', note: 'icons', icon: 'feather', url: 'https://feathericons.com' },
] as const;

export function AboutScreen(): ReactElement {
  const { device } = useApp().services;
  const { t } = useTranslator();
  const photoCount = listCreditedPhotos(useCatalogue()).length;
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('about.title')}
        subtitle={t('about.version', { version: device.appVersion })}
      />
      <ScreenScrollView>
        <AppText>{t('about.intro')}</AppText>
        <SectionTitle title={t('about.contentTitle')} />
        <AppText>{t('about.contentBody')}</AppText>
        <SectionTitle title={t('about.privacyTitle')} />
        <View className="gap-3">
          {PRIVACY_TOPICS.map((topic) => (
            <AppText key={topic}>{t(`about.privacy${topic}`)}</AppText>
          ))}
        </View>
        <SectionTitle title={t('about.creditsTitle')} />
        {photoCount > 0 && (
          <LinkRow
            icon="camera"
            title={t('about.photos')}
            caption={t('about.photoCount', { count: photoCount })}
            onPress={() => router.push('/about/photos')}
          />
        )}
        {CREDITS.map(({ title, note, icon, url }) => (
          <LinkRow
            key={title}
            isExternal
            icon={icon}
            title={title}
            caption={t(`about.${note}`)}
            onPress={() => void device.openUrl(url)}
          />
        ))}
        <LinkRow
          icon="code"
          title={t('about.libraries')}
          caption={t('about.libraryCount', { count: Object.keys(libraryLicences).length })}
          onPress={() => router.push('/about/libraries')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
