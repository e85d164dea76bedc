import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from './useApp';

/** Keeps the `location` store's fix current while the calling screen is focused. Never prompts. */
export function usePositionSampling(): void {
  const { location } = useApp().controllers;
  useFocusEffect(useCallback(() => location.retainSampling(), [location]));
}
