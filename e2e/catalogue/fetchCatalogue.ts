import { inject } from 'vitest';

import { catalogueResponseSchema } from '@ambavi/contract';

export async function fetchCatalogue() {
  const response = await fetch(`${inject('apiUrl')}/catalogue`);
  return catalogueResponseSchema.parse(await response.json());
}
