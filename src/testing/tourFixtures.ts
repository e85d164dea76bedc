import { FIXED_RECORDS } from '../../dev/fakes/catalogue/fixedRecords';

const METRES_PER_DEGREE_OF_LATITUDE = 111_194.93;

export const TOUR = FIXED_RECORDS.tours.find((tour) => tour.id === 'old-tbilisi');
export const STOPS = TOUR.stopIds.map((id) =>
  FIXED_RECORDS.sights.find((sight) => sight.id === id),
);
export const PACK_REF = { packType: 'tour', ownerId: TOUR.id, lang: 'en' };

/** Returns a fix `distanceM` north of `target`. */
export function createLocationFix(target, { distanceM = 0, accuracyM = 10, ageMs = 0 } = {}) {
  return {
    lat: target.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
    lng: target.lng,
    accuracyM,
    timestampMs: Date.now() - ageMs,
  };
}

export function getStartedTitles(services) {
  return services.audio.requests.map((request) => request.lockScreenInfo.title);
}

export function buyTour(app) {
  return app.controllers.purchases.buy(TOUR.productId);
}

export async function buyAndDownloadTour(app) {
  await buyTour(app);
  app.controllers.downloads.start(PACK_REF);
}
