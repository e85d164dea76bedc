import { useEffect, useState } from 'react';

import { getTbilisiDate } from '@/domain/events';

import { useApp } from './useApp';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns today's `YYYY-MM-DD` date in Tbilisi, and re-renders after midnight there. */
export function useTbilisiDate(): string {
  const { lifecycle } = useApp().services;
  const [date, setDate] = useState(() => getTbilisiDate(Date.now()));
  useEffect(() => {
    const refreshDate = (): void => setDate(getTbilisiDate(Date.now()));
    const timer = setInterval(refreshDate, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshDate);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);
  return date;
}
