import { defineMessages } from '../defineMessages';

export const tabs = defineMessages({
  en: {
    explore: 'Explore',
    trips: 'Trips',
    map: 'Map',
    runningTour: 'Current tour',
    downloads: 'Downloads',
    settings: 'Settings',
  },
  ru: {
    explore: 'Обзор',
    trips: 'Поездки',
    map: 'Карта',
    runningTour: 'Текущая экскурсия',
    downloads: 'Загрузки',
    settings: 'Настройки',
  },
  ka: {
    explore: 'მთავარი',
    trips: 'გეგმები',
    map: 'რუკა',
    runningTour: 'მიმდინარე ტური',
    downloads: 'ოფლაინ',
    settings: 'მართვა',
  },
});
