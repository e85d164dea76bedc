import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from './Banner';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a screen's main action. */
const FOOTER_CLEARANCE_PT = 92;

interface ToastOptions {
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

function ToastMessage(params: ToastConfigParams<ToastOptions>): ReactElement | null {
  const { tone = 'info', action } = params.props;
  if (!params.isVisible) return null;

  function handleAction(): void {
    params.hide();
    action?.onPress();
  }

  return (
    <View className="w-full px-3">
      <View className="overflow-hidden rounded-card border border-muted/50">
        <Banner
          icon={tone === 'error' ? 'alert-circle' : 'check-circle'}
          tone={tone}
          message={params.text1 ?? ''}
          action={action && { label: action.label, onPress: handleAction }}
        />
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: ToastMessage };

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS;
  Toast.show({ type: 'message', text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + FOOTER_CLEARANCE_PT}
    />
  );
}
