import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { ColorName } from './tokens';

interface RowProps {
  title: ReactNode;
  caption?: ReactNode;
  captionColor?: ColorName;
  leading?: ReactNode;
  /** Part of the pressable area, such as a chevron or a price. */
  trailing?: ReactNode;
  /** Controls of their own, beside the pressable area. */
  actions?: ReactNode;
  /** Shown under the caption. */
  children?: ReactNode;
  onPress?: () => void;
}

const CONTENT_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 py-2';

export function Row(props: RowProps): ReactElement {
  const content = (
    <>
      {props.leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="row">{props.title}</AppText>
        {props.caption ? (
          <AppText variant="caption" color={props.captionColor}>
            {props.caption}
          </AppText>
        ) : null}
        {props.children}
      </View>
      {props.trailing}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {props.onPress ? (
        <Pressable
          role="button"
          onPress={props.onPress}
          className={`${CONTENT_CLASS_NAME} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {props.actions}
    </View>
  );
}
