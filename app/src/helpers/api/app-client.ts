import { config } from '@/helpers/config';
import { apiClient } from './client';

/** The client for the server in this app's settings. With none, it refuses every call. */
export const appClient = apiClient({
  baseUrl: config.apiUrl ?? '',
  isOffline: () => navigator.onLine === false,
});
