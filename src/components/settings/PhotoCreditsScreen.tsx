import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE } from '@/components/layout/ScreenScrollView';
import { AppText, EmptyState, Icon, Row } from '@/design-system';
import { listCreditedPhotos } from '@/domain/photoCredits';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';
import { joinParts } from '@/i18n/formatters';

export function PhotoCreditsScreen(): ReactElement {
  const { device } = useApp().services;
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  const photos = listCreditedPhotos(useCatalogue());
  return (
    <Screen>
      <ScreenHeader hasBackButton title={t('about.photos')} />
      <FlatList
        data={photos}
        keyExtractor={({ credit }) => credit.sourceUrl}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          photos.length > 0 ? (
            <AppText variant="caption" className="pb-2">
              {t('about.photosNote')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            picture="mountains"
            title={t('about.noPhotosTitle')}
            body={t('about.noPhotos')}
          />
        }
        renderItem={({ item: { subject, image, credit } }) => (
          <Row
            leading={<Thumbnail images={[image]} />}
            title={renderText(subject)}
            caption={joinParts(credit.author, credit.licence)}
            trailing={<Icon name="external-link" size={18} color="muted" />}
            onPress={() => void device.openUrl(credit.sourceUrl)}
          />
        )}
      />
    </Screen>
  );
}
