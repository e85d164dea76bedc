import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { LANGUAGES } from '@ambavi/contract';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { AppText, Chip, colors, Icon, Row, SectionTitle } from '@/design-system';
import { LANGUAGE_NAMES } from '@/domain/language';
import { useApp } from '@/hooks/useApp';
import { useStorageUsage } from '@/hooks/useStorageUsage';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useTranslator } from '@/hooks/useTranslator';

import { AutoPlaySettings } from './AutoPlaySettings';
import { LinkRow } from './LinkRow';
import { LocationSettings } from './LocationSettings';
import { ToggleRow } from './ToggleRow';

function LanguageSettings(): ReactElement {
  const { settings } = useApp().stores;
  const { t, lang: currentLanguage } = useTranslator();
  return (
    <View className="gap-2">
      <View role="group" aria-label={t('common.language')} className="flex-row flex-wrap gap-2">
        {LANGUAGES.map((lang) => (
          <Chip
            key={lang}
            label={LANGUAGE_NAMES[lang]}
            isSelected={lang === currentLanguage}
            className="grow"
            onPress={() => settings.setState({ lang })}
          />
        ))}
      </View>
      <AppText variant="caption">{t('settings.languageNote')}</AppText>
    </View>
  );
}

function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslator();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <Row
      leading={<Icon name="refresh-cw" color="muted" />}
      title={t('purchase.restore')}
      caption={t('settings.restoreNote')}
      trailing={
        isRestoring && <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
      }
      onPress={isRestoring ? undefined : restorePurchases}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t, formatSize } = useTranslator();
  const { usedBytes } = useStorageUsage();
  return (
    <Screen isInTabs>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        <LanguageSettings />
        <SectionTitle title={t('settings.touring')} />
        <AutoPlaySettings />
        <LocationSettings />
        <SectionTitle title={t('settings.offline')} />
        <ToggleRow
          setting="wifiOnly"
          icon="wifi"
          title={t('downloads.wifiOnly')}
          caption={t('settings.wifiOnlyNote')}
        />
        <LinkRow
          icon="hard-drive"
          title={t('settings.storage')}
          caption={formatSize(usedBytes)}
          onPress={() => router.navigate('/downloads')}
        />
        <RestorePurchasesRow />
        <View className="mt-3 border-t border-border pt-3">
          <LinkRow
            icon="info"
            title={t('about.title')}
            caption={t('settings.aboutNote')}
            onPress={() => router.push('/about')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
