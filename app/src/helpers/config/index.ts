export { buildConfig as config } from './build-config';
