import path from 'node:path';
import { expoEnv, installPackages, root, run } from './setup.mjs';

await installPackages();
run('expo', ['start', ...process.argv.slice(2)], {
  cwd: path.join(root, 'app'),
  env: { ...expoEnv, APP_VARIANT: 'development' },
});
