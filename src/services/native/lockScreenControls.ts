import type { AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { LockScreenInfo } from '../audio';
import type { LifecycleService } from '../lifecycle';

export interface LockScreenControls {
  show(info: LockScreenInfo): void;
  release(): void;
}

/**
 * On iOS, every activation adds another set of remote-command handlers and none is ever removed, so
 * after two the headphone button toggles twice. There the controls are activated once and kept.
 */
export function createLockScreenControls(
  player: AudioPlayer,
  lifecycle: LifecycleService,
): LockScreenControls {
  let isActive = false;
  return {
    show({ title, subtitle, artworkUri }) {
      // An empty string is not a URL, and the native side throws on it.
      const metadata = { title, artist: subtitle, artworkUrl: artworkUri || undefined };
      if (isActive) return player.updateLockScreenMetadata(metadata);
      // Android cannot start the playback service from the background.
      if (!lifecycle.isForeground()) return;
      player.setActiveForLockScreen(true, metadata, {
        showSeekBackward: true,
        showSeekForward: true,
      });
      isActive = true;
    },
    release() {
      if (!isActive || Platform.OS === 'ios') return;
      player.setActiveForLockScreen(false);
      isActive = false;
    },
  };
}
