import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  type ContentFixture,
  FREE_SIGHT_FILE,
  PHOTO_ENTRY,
  STOP_IDS,
  TOUR_FILE,
  createContentFixture,
  createSchematic,
  createTexts,
  readTone,
} from '../testing/contentFixture.ts';
import { checkContent } from './checkContent.ts';
import { summarizeContent } from './summarizeContent.ts';

const STOP_FILE = 'town/sights/stop-5.yaml';
const EVENT_FILE = 'town/places/festival.yaml';

let fixture: ContentFixture;

beforeEach(async () => {
  fixture = await createContentFixture();
});

it('accepts valid content', async () => {
  expect(await fixture.listErrors()).toEqual([]);
});

it('reports the errors of all files at once, with file, line and field', async () => {
  await fixture.editRecord(FREE_SIGHT_FILE, {
    name: { en: 'Name', ru: 'Имя', de: 'Name' },
    lng: 'east',
  });
  await fixture.editRecord(EVENT_FILE, { category: undefined });

  expect(await fixture.listErrors()).toEqual([
    'content/town/places/festival.yaml:1: category: is required',
    'content/town/sights/free.yaml:4: name.de: unknown key',
    'content/town/sights/free.yaml:7: lng: expected a number such as 120 or 41.6938, received "east"',
  ]);
});

it('reports an invalid tour file once, and not again at each of its stops', async () => {
  await fixture.editRecord(TOUR_FILE, { theme: 'histroy' });

  expect(await fixture.listErrors()).toEqual([expect.stringMatching(/walk\.yaml:\d+: theme: /)]);
});

describe('record rules', () => {
  // prettier-ignore
  it.each<[string, string, Record<string, unknown>, string]>([
    ['a sight outside the bbox', FREE_SIGHT_FILE, { lat: 42.5 }, "outside the destination's bbox"],
    ['swapped coordinates', FREE_SIGHT_FILE, { lat: 44.8, lng: 41.696 }, 'are swapped'],
    ['a bbox with swapped axes', 'town/destination.yaml', { bbox: [41.6, 44.7, 41.8, 44.9] }, 'outside Georgia'],
    ['a bbox too large to render', 'town/destination.yaml', { bbox: [43, 41, 46, 43], overviewZoom: 14 }, 'lower overviewZoom'],
    ['a missing English text', STOP_FILE, { name: { ru: 'Имя' } }, 'name.en: is required'],
    ['the wrong script', STOP_FILE, { name: { en: 'Name', ka: 'Имя' } }, 'name.ka: expected Georgian script'],
    ['an untranslated text', STOP_FILE, { visitorInfo: { en: 'Steep', ru: 'Steep' } }, 'expected Cyrillic script'],
    ['a word in two scripts', STOP_FILE, { name: { en: 'Name', ru: 'Хрaм' } }, 'mixes letters'],
    ['a photo without a credit', STOP_FILE, { photos: [{ ...PHOTO_ENTRY, author: undefined }] }, 'photos[0].author: is required'],
    ['a photo path', STOP_FILE, { photos: [{ ...PHOTO_ENTRY, file: '../view.jpg' }] }, 'with no directory'],
    ['a short stop', STOP_FILE, { description: createTexts('Short', 129) }, 'has 129 words; a tour stop needs 130 to 200'],
    ['a long sight', FREE_SIGHT_FILE, { description: { en: createTexts('Long', 101).en } }, 'needs 50 to 100'],
    ['a reused sentence', STOP_FILE, { description: { en: createTexts('Sight1', 130).en } }, 'from sight "stop-1"'],
    ['an unknown illustration', STOP_FILE, { illustration: 'moon' }, 'unknown illustration "moon"'],
    ['one picture twice in a tour', STOP_FILE, { illustration: 'picture-1' }, 'both show illustration "picture-1"'],
    ['stops under 40 m apart', STOP_FILE, { lat: 41.6943 }, 'stopIds[4]: "stop-5" is 33 m from "stop-4"'],
    ['a walk over 6 km', STOP_FILE, { lat: 41.76 }, 'the maximum is 6000 m'],
    ['an unknown stop', TOUR_FILE, { stopIds: [...STOP_IDS, 'moon'] }, 'stopIds[5]: references unknown sight "moon"'],
    ['a repeated stop', TOUR_FILE, { stopIds: [...STOP_IDS, 'stop-1'] }, 'lists sight "stop-1" twice'],
    ['waypoints of no leg', TOUR_FILE, { waypoints: { 'stop-1': [[41.69, 44.8]] } }, 'no leg arrives at "stop-1"'],
    ['an event that ends before it starts', EVENT_FILE, { eventEnd: '2027-05-25' }, 'is before eventStart'],
    ['an event without an end', EVENT_FILE, { eventEnd: undefined }, 'eventEnd: is required for an event'],
    ['an ambiguous date', EVENT_FILE, { eventEnd: '06/07/2027' }, 'expected a date as YYYY-MM-DD'],
  ])('refuses %s', async (_name, file, fields, expectedMessage) => {
    await fixture.editRecord(file, fields);

    expect(await fixture.listErrors()).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('accepts a drive over 6 km', async () => {
    await fixture.editRecord(STOP_FILE, { lat: 41.76 });
    await fixture.editRecord(TOUR_FILE, { travelMode: 'drive' });

    expect(await fixture.listErrors()).toEqual([]);
  });
});

describe('schematic maps', () => {
  it('refuses a destination without one', async () => {
    await fixture.removeContentFile('town/schematic.geojson');

    expect(await fixture.listErrors()).toEqual(['content/town/schematic.geojson: is missing']);
  });

  it('refuses a geometry that does not fit its kind', async () => {
    const json = JSON.stringify(createSchematic('Lake')).replace('main_street', 'water');
    await fixture.writeContentFile('town/schematic.geojson', json);

    expect(await fixture.listErrors()).toEqual([
      'content/town/schematic.geojson: features[0].geometry.type: kind "water" needs a Polygon, received LineString',
    ]);
  });
});

describe('source files', () => {
  it.each([
    ['audio/en/moon.mp3', 'references unknown sight "moon"'],
    ['audio/de/free.mp3', 'expected audio/<en|ru|ka>/'],
    ['audio/en/free/take-1.mp3', 'expected audio/<en|ru|ka>/'],
    ['audio/ka/free.mp3', 'audioLanguages of sight "free" does not include "ka"'],
    ['audio/en/free.wav', 'is not an MP3 or an M4A'],
  ])('refuses a recording saved as %s', async (file, expectedMessage) => {
    await fixture.writeSourceFile(file, await readTone('mp3'));

    expect(await fixture.listErrors()).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('refuses two recordings of one sight and language', async () => {
    await fixture.writeSourceFile('audio/en/free.mp3', await readTone('mp3'));
    await fixture.writeSourceFile('audio/en/free.m4a', await readTone('m4a'));

    expect(await fixture.listErrors()).toEqual([
      'data/audio/en/free.mp3: has the same name as data/audio/en/free.m4a; keep one',
    ]);
  });

  it.each([
    ['is not an image', Buffer.from('<html>'), 'unsupported image format'],
    ['is too large', Buffer.alloc(40_000_001), 'exceeds the limit of 40000000'],
  ])('names a photo that %s', async (_name, bytes, expectedMessage) => {
    await fixture.editRecord(STOP_FILE, { photos: [PHOTO_ENTRY] });
    await fixture.writeSourceFile('photos/view.jpg', bytes);

    expect(await fixture.listErrors()).toEqual([
      expect.stringMatching(`^data/photos/view.jpg: .*${expectedMessage}`),
    ]);
  });

  it('names a photo in an unsupported format', async () => {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    await fixture.editRecord(STOP_FILE, { photos: [PHOTO_ENTRY] });
    await fixture.writeSourceFile('photos/view.gif', await image.gif().toBuffer());

    expect(await fixture.listErrors()).toEqual([
      expect.stringContaining('data/photos/view.gif: format "gif" is not supported'),
    ]);
  });

  it('names a basemap that is not PMTiles', async () => {
    await fixture.writeSourceFile('basemap.pmtiles', '<html>');

    expect(await fixture.listErrors()).toEqual([
      expect.stringMatching(/^data\/basemap\.pmtiles: cannot be read as PMTiles: \w/),
    ]);
  });
});

it('names the photo files that no record lists', async () => {
  await fixture.editRecord(STOP_FILE, { photos: [PHOTO_ENTRY] });
  await fixture.writeSourceFile('photos/VIEW.JPG', '');
  await fixture.writeSourceFile('photos/view.jpg.jpg', '');
  const { content, sourceData } = await checkContent(fixture.directories);

  const { coverage } = summarizeContent(content, sourceData);

  expect(coverage).toContain('Photo files that no record lists: view.jpg.jpg');
});

it('summarises counts and coverage', async () => {
  await fixture.editRecord(STOP_FILE, { audioLanguages: [], isCoordinateVerified: false });
  const { content, sourceData } = await checkContent(fixture.directories);

  const summary = summarizeContent(content, sourceData);

  expect(summary.records.total).toEqual({ sights: 6, tours: 1, places: 0, events: 1, tips: 1 });
  expect(summary.languages.town).toMatchObject({ 'ka text': 6, 'en audio': 5, 'ka audio': 4 });
  expect(summary.coverage).toContain('Sights with audio: 5 of 6 (83 %)');
  expect(summary.coverage).toContain('Unverified coordinates: 1 of sights, 0 of places');
});
