import type { CatalogueImage, LocalizedText } from '@ambavi/contract';

import type { Catalogue } from './catalogue';

interface CreditedPhoto {
  subject: LocalizedText;
  image: CatalogueImage;
  credit: NonNullable<CatalogueImage['credit']>;
}

/** Returns each photo once, under its sight where a tour or a destination shows it too. */
export function listCreditedPhotos({ sights, destinations, tours }: Catalogue): CreditedPhoto[] {
  const photosBySourceUrl = new Map<string, CreditedPhoto>();
  for (const record of [...sights.values(), ...destinations.values(), ...tours.values()]) {
    const subject = 'title' in record ? record.title : record.name;
    for (const image of record.images) {
      const { credit } = image;
      if (credit && !photosBySourceUrl.has(credit.sourceUrl)) {
        photosBySourceUrl.set(credit.sourceUrl, { subject, image, credit });
      }
    }
  }
  return [...photosBySourceUrl.values()];
}
