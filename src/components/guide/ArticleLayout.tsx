import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalizedText } from '@ambavi/contract';

import { FallbackMark } from '@/components/common/CatalogueText';
import { BackButton } from '@/components/layout/BackButton';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { AppText, Title } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

interface ArticleLayoutProps {
  title: LocalizedText;
  subtitle: ReactNode;
  children: ReactNode;
}

/** The body of a detail screen whose record has no picture. */
export function ArticleLayout({ title, subtitle, children }: ArticleLayoutProps): ReactElement {
  const { localize } = useTranslator();
  return (
    <>
      <View className="px-screen py-3">
        <BackButton />
      </View>
      <ScreenScrollView>
        <Title text={localize(title)} suffix={<FallbackMark text={title} />} />
        <AppText variant="caption" color="body" className="pb-4 pt-1">
          {subtitle}
        </AppText>
        {children}
      </ScreenScrollView>
    </>
  );
}
