import { defineMessages } from '../defineMessages';

export const units = defineMessages({
  en: {
    decimalSeparator: '.',
    metres: '{{value}} m',
    kilometres: '{{value}} km',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    megabytes: '{{value}} MB',
    gigabytes: '{{value}} GB',
  },
  ru: {
    decimalSeparator: ',',
    metres: '{{value}} м',
    kilometres: '{{value}} км',
    minutes: '{{minutes}} мин',
    hours: '{{hours}} ч',
    megabytes: '{{value}} МБ',
    gigabytes: '{{value}} ГБ',
  },
  ka: {
    decimalSeparator: ',',
    metres: '{{value}} მ',
    kilometres: '{{value}} კმ',
    minutes: '{{minutes}} წთ',
    hours: '{{hours}} სთ',
    megabytes: '{{value}} მბ',
    gigabytes: '{{value}} გბ',
  },
});
