import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    title: 'Georgia',
    searchPrompt: 'Search sights, tours and places',
    myDownloads: 'My downloads',
    myTrips: 'My trips',
    destinations: 'Destinations',
    tourInProgress: 'Tour in progress',
    emptyTitle: 'The guide is being prepared',
    emptyBody: 'Destinations appear here as soon as they are published.',
  },
  ru: {
    title: 'Грузия',
    searchPrompt: 'Места, экскурсии, кафе',
    myDownloads: 'Мои загрузки',
    myTrips: 'Мои поездки',
    destinations: 'Направления',
    tourInProgress: 'Экскурсия идёт',
    emptyTitle: 'Путеводитель готовится',
    emptyBody: 'Направления появятся здесь сразу после публикации.',
  },
  ka: {
    title: 'საქართველო',
    searchPrompt: 'ადგილები და ტურები',
    myDownloads: 'ჩამოტვირთვები',
    myTrips: 'ჩემი გეგმები',
    destinations: 'მიმართულებები',
    tourInProgress: 'ტური მიმდინარეობს',
    emptyTitle: 'გზამკვლევი მზადდება',
    emptyBody: 'მიმართულებები გამოქვეყნებისთანავე აქ გამოჩნდება.',
  },
});
