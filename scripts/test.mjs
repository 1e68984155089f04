import path from 'node:path';
import { installChromium } from './browser.mjs';
import { buildAll, exportApp } from './build.mjs';
import { installPackages, root, run } from './setup.mjs';

const STEPS = {
  format: () => run('prettier', ['--check', '--log-level', 'warn', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types: () =>
    ['ledger', 'server', 'app', 'app/service-worker'].forEach((name) => run('tsc', ['-p', name])),
  unit: () => run('jest', []),
  phones() {
    // Hermes's compiler has no build for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    exportApp(['android', 'ios'], path.join(root, '.cache', 'phones'), ...flags);
  },
  async browser() {
    installChromium();
    await buildAll();
    run('playwright', ['test']);
  },
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`No step is called "${unknown}". The steps: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

await installPackages();
for (const name of asked) {
  console.log(`\n== ${name}`);
  await STEPS[name]();
}
console.log('\nAll steps passed.');
