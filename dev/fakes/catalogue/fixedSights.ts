import type { Sight } from '@ambavi/contract';

import { createSight, createText } from './recordBuilders';

/** A tour's stops are about 200 m apart, so that their trigger radii do not overlap. */
export const SIGHTS = {
  metekhi: createSight({
    id: 'metekhi',
    destinationId: 'tbilisi',
    name: createText('Metekhi Church', 'Храм Метехи', 'მეტეხის ტაძარი'),
    sightType: 'church',
    lat: 41.6902,
    lng: 44.8112,
  }),
  abanotubani: createSight({
    id: 'abanotubani',
    destinationId: 'tbilisi',
    name: createText('Sulphur Baths', 'Серные бани', 'აბანოთუბანი'),
    sightType: 'bath',
    lat: 41.6884,
    lng: 44.811,
  }),
  narikala: createSight({
    id: 'narikala',
    destinationId: 'tbilisi',
    name: createText('Narikala Fortress', 'Крепость Нарикала', 'ნარიყალა'),
    sightType: 'fortress',
    lat: 41.6879,
    lng: 44.8087,
    visitorInfo: createText('Free entry.', 'Вход свободный.', 'შესვლა უფასოა.'),
  }),
  synagogue: createSight({
    id: 'great-synagogue',
    destinationId: 'tbilisi',
    name: createText('Great Synagogue', 'Большая синагога', 'დიდი სინაგოგა'),
    sightType: 'synagogue',
    lat: 41.6895,
    lng: 44.8075,
  }),
  /** Free, with audio in every language. */
  sameba: createSight({
    id: 'sameba',
    destinationId: 'tbilisi',
    name: createText('Holy Trinity Cathedral', 'Собор Самеба', 'სამების ტაძარი'),
    sightType: 'church',
    lat: 41.6975,
    lng: 44.8166,
    aliases: ["Ts'minda Sameba"],
  }),
  /** Free, with no Georgian audio. */
  dryBridge: createSight(
    {
      id: 'dry-bridge',
      destinationId: 'tbilisi',
      name: createText('Dry Bridge Market', 'Сухой мост', 'მშრალი ხიდი'),
      sightType: 'market',
      lat: 41.7012,
      lng: 44.8031,
    },
    ['en', 'ru'],
  ),
  /** Free and text only, with an English description alone. */
  turtleLake: createSight(
    {
      id: 'turtle-lake',
      destinationId: 'tbilisi',
      name: createText('Turtle Lake', 'Черепашье озеро', 'კუს ტბა'),
      sightType: 'nature',
      lat: 41.7003,
      lng: 44.7544,
      description: { en: 'The story of Turtle Lake.' },
    },
    [],
  ),
  piazza: createSight({
    id: 'piazza',
    destinationId: 'batumi',
    name: createText('Piazza Square', 'Площадь Пьяцца', 'პიაცა'),
    sightType: 'square',
    lat: 41.6496,
    lng: 41.6411,
  }),
  europeSquare: createSight({
    id: 'europe-square',
    destinationId: 'batumi',
    name: createText('Europe Square', 'Площадь Европы', 'ევროპის მოედანი'),
    sightType: 'square',
    lat: 41.6508,
    lng: 41.6393,
  }),
  neptuneFountain: createSight({
    id: 'neptune-fountain',
    destinationId: 'batumi',
    name: createText('Neptune Fountain', 'Фонтан Нептуна', 'ნეპტუნის შადრევანი'),
    sightType: 'monument',
    lat: 41.6508,
    lng: 41.6369,
  }),
} satisfies Record<string, Sight>;
