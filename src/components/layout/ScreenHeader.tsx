import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Title } from '@/design-system';

import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
}

/** Goes above the screen's scroll view, and brings its own margins. */
export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-[72px] flex-row items-center gap-3 px-screen py-3">
      {props.hasBackButton && <BackButton />}
      <View className="flex-1">
        <Title text={props.title} />
        {props.subtitle ? <AppText variant="caption">{props.subtitle}</AppText> : null}
      </View>
      {props.actions}
    </View>
  );
}
