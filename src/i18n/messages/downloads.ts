import { defineMessages } from '../defineMessages';

export const downloads = defineMessages({
  en: {
    title: 'Downloads',
  },
  ru: {
    title: 'Загрузки',
  },
  ka: {
    title: 'ჩამოტვირთვები',
  },
});
