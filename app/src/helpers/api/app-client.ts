import { config } from '@/helpers/config';
import { apiClient } from './client';
import { isOffline } from './connection';

/** The client for the server in this app's settings. With none, it refuses every call. */
export const appClient = apiClient({ baseUrl: config.apiUrl ?? '', isOffline });
