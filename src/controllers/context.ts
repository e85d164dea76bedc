import type { ApiClient } from '@/api/apiClient';
import type { Services } from '@/services';
import type { Stores } from '@/store';

export interface ControllerContext {
  services: Services;
  stores: Stores;
  api: ApiClient;
}
