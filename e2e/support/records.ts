/** Records of content/ that the tests and screenshots rely on. */
export const TOUR = {
  id: 'old-tbilisi',
  title: 'Old Tbilisi',
  destinationId: 'tbilisi',
  productId: 'ge.ambavi.tour.old_tbilisi',
};

export const STOPS = {
  first: { id: 'gabriadze-clock-tower', name: 'Gabriadze Clock Tower' },
  second: { id: 'anchiskhati', name: 'Anchiskhati Basilica' },
  fourth: { id: 'sioni', name: 'Sioni Cathedral' },
  last: { id: 'narikala', name: 'Narikala Fortress' },
};

/** Freedom Square: a short walk from the tour, and outside the radius of each of its stops. */
export const POSITION_NEAR_TOUR = { lat: 41.6934, lng: 44.8015 };
