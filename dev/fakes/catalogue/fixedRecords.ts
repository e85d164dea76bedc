import type { CatalogueRecords, Place, Tip } from '@ambavi/contract';

import { SIGHTS } from './fixedSights';
import { createDestination, createPlace, createText, createTour } from './recordBuilders';

export const DESTINATIONS = {
  tbilisi: createDestination(
    {
      id: 'tbilisi',
      name: createText('Tbilisi', 'Тбилиси', 'თბილისი'),
      tagline: createText('Balconies and baths', 'Балконы и бани', 'აივნები და აბანოები'),
      region: 'Tbilisi',
      sortOrder: 1,
    },
    { lat: 41.693, lng: 44.801 },
  ),
  batumi: createDestination(
    {
      id: 'batumi',
      name: createText('Batumi', 'Батуми', 'ბათუმი'),
      tagline: createText('By the Black Sea', 'У Чёрного моря', 'შავი ზღვის პირას'),
      region: 'Adjara',
      sortOrder: 2,
    },
    { lat: 41.646, lng: 41.636 },
  ),
};

/** Pack versions and sizes are empty here; the fake server fills them in. */
export const TOURS = {
  oldTbilisi: createTour(
    {
      id: 'old-tbilisi',
      destinationId: 'tbilisi',
      title: createText('Old Tbilisi', 'Старый Тбилиси', 'ძველი თბილისი'),
      theme: 'history',
    },
    [SIGHTS.metekhi, SIGHTS.abanotubani, SIGHTS.narikala, SIGHTS.synagogue],
  ),
  batumiSquares: createTour(
    {
      id: 'batumi-squares',
      destinationId: 'batumi',
      title: createText('Squares of Batumi', 'Площади Батуми', 'ბათუმის მოედნები'),
      theme: 'contemporary',
    },
    [SIGHTS.piazza, SIGHTS.europeSquare, SIGHTS.neptuneFountain],
  ),
};

const PLACES: Place[] = [
  createPlace({
    id: 'khinkali-house',
    destinationId: 'tbilisi',
    category: 'restaurant',
    name: createText('Khinkali House', 'Дом хинкали', 'ხინკლის სახლი'),
    lat: 41.6931,
    lng: 44.8015,
  }),
  createPlace({
    id: 'wine-cellar',
    destinationId: 'tbilisi',
    category: 'bar',
    name: createText('Wine Cellar', 'Винный погреб', 'ღვინის მარანი'),
    lat: 41.6908,
    lng: 44.8092,
  }),
  createPlace({
    id: 'carpet-gallery',
    destinationId: 'tbilisi',
    category: 'shop',
    name: createText('Carpet Gallery', 'Галерея ковров', 'ხალიჩების გალერეა'),
    lat: 41.6962,
    lng: 44.8064,
  }),
  createPlace({
    id: 'autumn-festival',
    destinationId: 'tbilisi',
    category: 'event',
    name: createText('Autumn Festival', 'Осенний фестиваль', 'შემოდგომის ფესტივალი'),
    lat: 41.6925,
    lng: 44.8104,
    eventStart: '2099-10-03',
    eventEnd: '2099-10-04',
  }),
  createPlace({
    id: 'past-book-fair',
    destinationId: 'tbilisi',
    category: 'event',
    name: createText('Book Fair', 'Книжная ярмарка', 'წიგნის ბაზრობა'),
    lat: 41.7,
    lng: 44.8,
    eventStart: '2020-05-28',
    eventEnd: '2020-05-31',
  }),
  createPlace({
    id: 'harbour-cafe',
    destinationId: 'batumi',
    category: 'restaurant',
    name: createText('Harbour Cafe', 'Кафе в порту', 'ნავსადგურის კაფე'),
    lat: 41.6515,
    lng: 41.6437,
  }),
];

const TIPS: Tip[] = [
  {
    id: 'paying',
    destinationId: null,
    category: 'money',
    title: createText('Paying', 'Оплата', 'გადახდა'),
    body: createText('Carry some lari.', 'Держите при себе лари.', 'თან იქონიეთ ლარი.'),
  },
  {
    id: 'tbilisi-metro',
    destinationId: 'tbilisi',
    category: 'transport',
    title: createText('The metro', 'Метро', 'მეტრო'),
    body: createText('There are two lines.', 'В метро две линии.', 'მეტროს ორი ხაზი აქვს.'),
  },
];

export const FIXED_RECORDS: CatalogueRecords = {
  destinations: Object.values(DESTINATIONS),
  tours: Object.values(TOURS),
  sights: Object.values(SIGHTS),
  places: PLACES,
  tips: TIPS,
};
