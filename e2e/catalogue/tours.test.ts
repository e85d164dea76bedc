import { describe, expect, inject, it, onTestFinished } from 'vitest';

import { type Language, LANGUAGES, type Tour } from '@ambavi/contract';

import { createApp } from '@/createApp';
import { getPackKey } from '@/domain/packs';

import { createHeadlessServices } from '../../dev/fakes/createHeadlessServices';
import { createWalkPath } from '../../dev/simulation/walkPath';
import { fetchCatalogue } from './fetchCatalogue';

const { tours } = await fetchCatalogue();

async function launchWithPack(tour: Tour, lang: Language) {
  const services = {
    ...createHeadlessServices({ languageCode: lang }),
    apiUrl: inject('apiUrl'),
    fetch,
  };
  const { controllers, stores } = await createApp(services);
  onTestFinished(async () => {
    controllers.catalogue.dispose();
    await controllers.downloads.dispose();
  });
  await controllers.catalogue.sync();
  await controllers.purchases.buy(tour.productId);
  const packRef = { packType: 'tour', ownerId: tour.id, lang } as const;
  const packKey = getPackKey(packRef);
  controllers.downloads.start(packRef);
  await expect.poll(() => stores.packTransfers.getState().byKey[packKey]?.state).not.toBe('queued');
  expect(stores.packTransfers.getState().byKey[packKey]?.error).toBeUndefined();
  expect(stores.packs.getState().installedByKey).toHaveProperty([packKey]);
  return { services, controllers, stores };
}

describe.each(LANGUAGES)('a downloaded pack in %s', (lang) => {
  it.each(tours)('plays each stop of $id once along its route, offline', async (tour) => {
    const { services, controllers, stores } = await launchWithPack(tour, lang);
    const { audio, location, network } = services;
    network.setConnectionType('none');
    controllers.tourSession.start(tour);
    await expect.poll(location.isSampling).toBe(true);

    // With no stops given, the path never leaves the polyline.
    for (const point of createWalkPath(tour.polyline, [])) location.moveTo(point);

    const playedIds = [];
    for (let track; (track = stores.player.getState().track); audio.finishTrack()) {
      await expect.poll(() => audio.status, { interval: 1 }).toBe('playing');
      playedIds.push(track.sightId);
    }
    expect(playedIds.toSorted()).toEqual(tour.stopIds.toSorted());
    expect(audio.requests).toHaveLength(tour.stopIds.length);
  });
});
