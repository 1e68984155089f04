import path from 'node:path';
import { buildAll } from './build.mjs';
import { notePackagesInstalled, root } from './setup.mjs';

/**
 * npm runs this before it packs the project, for `npm pack` or an install from git, which need the
 * build. It also runs this after installing the project's own packages, which does not.
 */

const { env } = process;
const globally = env.npm_config_global === 'true';
const ownInstall =
  ['ci', 'install'].includes(env.npm_command) &&
  !globally &&
  path.relative(env.npm_config_local_prefix, root) === '';

// Without that flag npm links the command to its temporary clone, and then deletes the clone.
if (globally && env._PACOTE_NO_PREPARE_ && env.npm_config_install_links !== 'true') {
  console.error('To install from git with --global, npm needs --install-links as well.');
  process.exit(1);
}

if (!ownInstall) await buildAll();
// npm sets NODE_ENV so when it leaves the build's tools out.
else if (env.NODE_ENV !== 'production') await notePackagesInstalled();
