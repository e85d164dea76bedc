import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/player/MiniPlayer';

import { StorageIssueBanner } from './StorageIssueBanner';

interface ScreenProps {
  /** Under the tab bar, which shows the mini player and clears the home indicator itself. */
  isInTabs?: boolean;
  /** The content starts behind the status bar, as a hero image does. */
  isEdgeToEdge?: boolean;
  /** The sight whose full player the screen shows; the mini player is hidden for it. */
  playerSightId?: string;
  /** The main action, fixed to the bottom. */
  footer?: ReactNode;
  /** Usually a `ScreenScrollView` or a list. */
  children: ReactNode;
}

/** The mini player and the footer take their own space, so they never cover content. */
export function Screen(props: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: props.isEdgeToEdge ? 0 : insets.top }}
      >
        <View className="flex-1">{props.children}</View>
        {!props.isInTabs && (
          <>
            <StorageIssueBanner />
            <MiniPlayer hiddenSightId={props.playerSightId} />
            <View
              className={
                props.footer ? 'gap-2 border-t border-border bg-surface px-screen pt-3' : undefined
              }
              style={{ paddingBottom: Math.max(insets.bottom, props.footer ? 12 : 0) }}
            >
              {props.footer}
            </View>
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
