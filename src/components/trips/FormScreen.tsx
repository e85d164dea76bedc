import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button, ConfirmSheet } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  canSave: boolean;
  /** Returns the navigation that leaves the form, or `null` if nothing was saved. */
  onSave: () => (() => void) | null;
  children: ReactNode;
}

/** Asks before any navigation, the system's back gesture included, drops unsaved changes. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(props.hasChanges, ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function saveOnce(): void {
    if (isSavedRef.current) return;
    const leaveForm = props.onSave();
    isSavedRef.current = leaveForm !== null;
    leaveForm?.();
  }

  return (
    <Screen
      footer={
        <Button
          variant="primary"
          label={t('trips.save')}
          isDisabled={!props.canSave}
          onPress={saveOnce}
        />
      }
    >
      <ScreenHeader hasBackButton title={props.title} subtitle={props.subtitle} />
      <ScreenScrollView>
        <View className="gap-4 pt-2">{props.children}</View>
      </ScreenScrollView>
      {blockedAction && (
        <ConfirmSheet
          title={t('trips.discardTitle')}
          body={t('trips.discardBody')}
          confirmLabel={t('trips.discard')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
