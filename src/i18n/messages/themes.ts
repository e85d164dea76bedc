import { defineMessages } from '../defineMessages';

export const themes = defineMessages({
  en: {
    history: 'History',
    art: 'Art',
    culture: 'Culture',
    modern_art: 'Modern art',
    contemporary: 'Contemporary life',
  },
  ru: {
    history: 'История',
    art: 'Искусство',
    culture: 'Культура',
    modern_art: 'Современное искусство',
    contemporary: 'Жизнь сегодня',
  },
  ka: {
    history: 'ისტორია',
    art: 'ხელოვნება',
    culture: 'კულტურა',
    modern_art: 'თანამედროვე ხელოვნება',
    contemporary: 'დღევანდელი ცხოვრება',
  },
});
