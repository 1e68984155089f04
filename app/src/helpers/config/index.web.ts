import { type PageConfig } from '@tithe/ledger/protocol';
import { buildConfig, type AppConfig } from './build-config';

const written = document.querySelector<HTMLMetaElement>('meta[name="app-config"]')?.content;

/** The server writes its settings into the page, so that one web build serves any address. */
export const config: AppConfig = {
  ...buildConfig,
  ...(JSON.parse(written ?? '{}') as Partial<PageConfig>),
};
