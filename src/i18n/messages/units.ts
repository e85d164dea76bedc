import { defineMessages } from '../defineMessages';

/** A no-break space keeps each number on the line of its unit. */
export const units = defineMessages({
  en: {
    decimalSeparator: '.',
    metres: '{{value}}\u00A0m',
    kilometres: '{{value}}\u00A0km',
    minutes: '{{minutes}}\u00A0min',
    hours: '{{hours}}\u00A0h',
    megabytes: '{{value}}\u00A0MB',
    gigabytes: '{{value}}\u00A0GB',
  },
  ru: {
    decimalSeparator: ',',
    metres: '{{value}}\u00A0м',
    kilometres: '{{value}}\u00A0км',
    minutes: '{{minutes}}\u00A0мин',
    hours: '{{hours}}\u00A0ч',
    megabytes: '{{value}}\u00A0МБ',
    gigabytes: '{{value}}\u00A0ГБ',
  },
  ka: {
    decimalSeparator: ',',
    metres: '{{value}}\u00A0მ',
    kilometres: '{{value}}\u00A0კმ',
    minutes: '{{minutes}}\u00A0წთ',
    hours: '{{hours}}\u00A0სთ',
    megabytes: '{{value}}\u00A0მბ',
    gigabytes: '{{value}}\u00A0გბ',
  },
});
