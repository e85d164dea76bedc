import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ka } from 'date-fns/locale/ka';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@ambavi/contract';

import type { Translate } from './translator';

const DATE_LOCALES = { en: enGB, ru, ka };
const BYTES_PER_MEGABYTE = 1_000_000;

export interface Formatters {
  formatNumber: (value: number) => string;
  formatDistance: (distanceM: number) => string;
  formatDuration: (durationMin: number) => string;
  formatSize: (sizeBytes: number) => string;
  /** `date` is `YYYY-MM-DD`; `pattern` is a date-fns pattern. */
  formatDate: (date: string, pattern: string) => string;
  /** Writes the month and the year once where both `YYYY-MM-DD` dates share them. */
  formatDateRange: (startDate: string, endDate: string) => string;
}

/** Returns `m:ss`. */
export function formatClock(durationS: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationS));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Joins the non-empty `parts` of a caption. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createFormatters(lang: Language, t: Translate): Formatters {
  function formatNumber(value: number): string {
    return String(value).replace('.', t('units.decimalSeparator'));
  }

  /** Keeps one decimal below 10, and none above. */
  function formatRounded(value: number): string {
    return formatNumber(Number(value.toFixed(value < 10 ? 1 : 0)));
  }

  function formatDate(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale: DATE_LOCALES[lang] });
  }

  return {
    formatNumber,
    formatDate,

    formatDistance(distanceM) {
      const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
      return roundedM < 1000
        ? t('units.metres', { value: roundedM })
        : t('units.kilometres', { value: formatRounded(distanceM / 1000) });
    },

    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) return t('units.minutes', { minutes });
      if (minutes === 0) return t('units.hours', { hours });
      return `${t('units.hours', { hours })} ${t('units.minutes', { minutes })}`;
    },

    formatSize(sizeBytes) {
      const sizeMb = sizeBytes / BYTES_PER_MEGABYTE;
      if (sizeMb >= 1000) return t('units.gigabytes', { value: formatRounded(sizeMb / 1000) });
      return t('units.megabytes', { value: formatRounded(sizeBytes && Math.max(sizeMb, 0.1)) });
    },

    formatDateRange(startDate, endDate) {
      const endText = formatDate(endDate, 'd MMMM yyyy');
      if (startDate === endDate) return endText;
      if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
        return `${formatDate(startDate, 'd')}–${endText}`;
      }
      const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      return `${formatDate(startDate, isSameYear ? 'd MMMM' : 'd MMMM yyyy')} – ${endText}`;
    },
  };
}
