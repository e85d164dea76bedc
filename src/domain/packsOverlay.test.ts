import { expect, it } from 'vitest';

import { createAudioTrack, createImage } from '../../dev/fakes/catalogue/fixedMedia';
import { DESTINATIONS, FIXED_RECORDS, TOURS } from '../../dev/fakes/catalogue/fixedRecords';
import { SIGHTS } from '../../dev/fakes/catalogue/fixedSights';
import { getSightAccess } from './access';
import { overlayInstalledPacks } from './packsOverlay';

function createPack({ lang = 'en', sequenceNumber = 1, tour = {}, sight = {} }) {
  return {
    ref: { packType: 'tour', ownerId: 'old-tbilisi', lang },
    sequenceNumber,
    records: {
      destination: DESTINATIONS.tbilisi,
      tour: { ...TOURS.oldTbilisi, ...tour },
      sights: [{ ...SIGHTS.metekhi, ...sight }],
    },
  };
}

function overlayMetekhi(sight) {
  return overlayInstalledPacks(FIXED_RECORDS, [createPack({ sight })], 'en').sights.get('metekhi');
}

it("uses the pack's images", () => {
  const images = [createImage('earlier')];

  expect(overlayMetekhi({ images }).images).toEqual(images);
});

it("uses the pack's audio for its language only", () => {
  const en = createAudioTrack('earlier');

  expect(overlayMetekhi({ audio: { en } }).audio).toEqual({ ...SIGHTS.metekhi.audio, en });
});

it("uses the pack's text for its language only", () => {
  const { description } = overlayMetekhi({ description: { en: 'Earlier', ru: 'Раньше' } });

  expect(description).toEqual({ ...SIGHTS.metekhi.description, en: 'Earlier' });
});

it('keeps a stop paid that the server added after the pack was installed', () => {
  const pack = createPack({ tour: { stopIds: ['metekhi'] } });

  const catalogue = overlayInstalledPacks(FIXED_RECORDS, [pack], 'en');

  expect(catalogue.tours.get('old-tbilisi').stopIds).toEqual(['metekhi']);
  expect(getSightAccess('narikala', catalogue, {})).toBe('locked');
});

it('prefers the stop list of the pack in the current language to a newer pack', () => {
  const packs = [
    createPack({ lang: 'en', sequenceNumber: 1, tour: { stopIds: ['metekhi'] } }),
    createPack({ lang: 'ru', sequenceNumber: 2 }),
  ];

  const catalogue = overlayInstalledPacks(FIXED_RECORDS, packs, 'en');

  expect(catalogue.tours.get('old-tbilisi').stopIds).toEqual(['metekhi']);
});
