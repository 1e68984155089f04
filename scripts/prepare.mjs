import path from 'node:path';
import { buildAll } from './build.mjs';
import { notePackagesInstalled, root } from './setup.mjs';

/**
 * npm runs this before it packs the project, for `npm pack` or an install from git, which need the
 * build. It also runs this after installing the project's own packages, which does not.
 */

const { env } = process;
const ownInstall =
  ['ci', 'install'].includes(env.npm_command) &&
  env.npm_config_global !== 'true' &&
  path.relative(env.npm_config_local_prefix, root) === '';

if (!ownInstall) await buildAll();
// npm sets NODE_ENV so when it leaves the build's tools out.
else if (env.NODE_ENV !== 'production') await notePackagesInstalled();
