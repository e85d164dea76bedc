import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { parse, stringify } from 'yaml';

import type { DirectoryConfig } from '../../config.ts';
import { createTemporaryDirectory } from '../../testing/temporaryDirectory.ts';
import { checkContent } from '../checks/checkContent.ts';
import { formatContentError } from '../content/contentError.ts';
import { saveFile } from '../media/mediaFiles.ts';

type Fields = Record<string, unknown>;

export const STOP_IDS = ['stop-1', 'stop-2', 'stop-3', 'stop-4', 'stop-5'];
export const TOUR_FILE = 'town/tours/walk.yaml';
export const FREE_SIGHT_FILE = 'town/sights/free.yaml';
export const PHOTO_ENTRY = {
  file: 'view.jpg',
  author: 'Test author',
  licence: 'CC0',
  sourceUrl: 'https://example.org/view',
};
const NAME = { en: 'Name', ru: 'Имя', ka: 'სახელი' };

/** Returns one sentence per language, of `wordCount` words, that starts with `label`. */
export function createTexts(label: string, wordCount: number) {
  const createSentence = (word: string) => `${label}${` ${word}`.repeat(wordCount - 1)}.`;
  return { en: createSentence('word'), ru: createSentence('слово'), ka: createSentence('სიტყვა') };
}

/** Sights lie 111 m apart on one meridian. A short narration keeps synthesis fast. */
export function createSightFields(index: number, wordCount: number): Fields {
  return {
    name: NAME,
    sightType: 'church',
    lat: (41_690 + index) / 1000,
    lng: 44.8,
    illustration: `picture-${index}`,
    description: createTexts(`Sight${index}`, wordCount),
    narration: { en: `Stop ${index}.`, ru: `Остановка ${index}.`, ka: `გაჩერება ${index}.` },
  };
}

export function createSchematic(streetName: string) {
  // prettier-ignore
  const coordinates = [[44.8, 41.69], [44.8, 41.7]];
  const properties = { kind: 'main_street', name: streetName };
  const street = { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
  return { type: 'FeatureCollection', features: [street] };
}

function createRecordFiles(): Record<string, Fields> {
  return {
    'town/destination.yaml': {
      name: NAME,
      tagline: NAME,
      region: 'Region',
      sortOrder: 1,
      center: { lat: 41.693, lng: 44.8 },
      bbox: [44.79, 41.68, 44.81, 41.77],
      overviewZoom: 8,
      illustration: 'picture-0',
    },
    [TOUR_FILE]: {
      title: NAME,
      description: createTexts('Tour', 30),
      theme: 'history',
      travelMode: 'walk',
      productId: 'ge.ambavi.tour.walk',
      illustration: 'picture-0',
      stopIds: STOP_IDS,
    },
    ...Object.fromEntries(
      STOP_IDS.map((id, index) => [`town/sights/${id}.yaml`, createSightFields(index + 1, 130)]),
    ),
    [FREE_SIGHT_FILE]: { ...createSightFields(6, 50), audioLanguages: ['en', 'ru'] },
    'town/places/festival.yaml': {
      category: 'event',
      name: NAME,
      description: createTexts('Event', 20),
      lat: 41.69,
      lng: 44.801,
      eventStart: '2027-05-26',
      eventEnd: '2027-05-27',
    },
    'general/tips/cash.yaml': { category: 'money', title: NAME, body: createTexts('Tip', 40) },
  };
}

/** Writes a small valid catalogue into a directory that is deleted after the test. */
export async function createContentFixture() {
  const rootDirectory = await createTemporaryDirectory();
  const directories: DirectoryConfig = {
    contentDirectory: path.join(rootDirectory, 'content'),
    sourceDataDirectory: path.join(rootDirectory, 'data'),
    mediaDirectory: path.join(rootDirectory, 'media'),
  };
  const getPath = (file: string) => path.join(directories.contentDirectory, file);
  const readContentFile = (file: string) => readFile(getPath(file), 'utf8');
  const writeContentFile = (file: string, data: string | Uint8Array) =>
    saveFile(getPath(file), data);

  for (const [file, fields] of Object.entries(createRecordFiles())) {
    await writeContentFile(file, stringify(fields, { aliasDuplicateObjects: false }));
  }
  for (let index = 0; index <= 6; index += 1) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30"><path d="M0 0h40v30H0z" fill="#${index}8f"/></svg>`;
    await writeContentFile(`illustrations/picture-${index}.svg`, svg);
  }
  await writeContentFile('town/schematic.geojson', JSON.stringify(createSchematic('Main Street')));

  return {
    directories,
    readContentFile,
    writeContentFile,
    removeContentFile: (file: string) => rm(getPath(file), { recursive: true }),
    writeSourceFile: (file: string, data: string | Uint8Array) =>
      saveFile(path.join(directories.sourceDataDirectory, file), data),
    /** Replaces top-level fields. `undefined` removes one. */
    async editRecord(file: string, fields: Fields) {
      await writeContentFile(file, stringify({ ...parse(await readContentFile(file)), ...fields }));
    },
    /** Returns the printed errors, with paths relative to the fixture. */
    async listErrors() {
      const { errors } = await checkContent(directories);
      return errors.map((error) => formatContentError(error).replaceAll(`${rootDirectory}/`, ''));
    },
  };
}

export type ContentFixture = Awaited<ReturnType<typeof createContentFixture>>;

/** `tone.mp3` is 2.5 s and `tone.m4a` is 1.5 s of a generated sine wave. */
export function readTone(extension: 'mp3' | 'm4a'): Promise<Buffer> {
  return readFile(new URL(`tone.${extension}`, import.meta.url));
}
