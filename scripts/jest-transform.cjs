const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

/** Compiles TypeScript and ESM-only packages for Jest. */
module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha1').update(`${version}${file}${source}`).digest('hex'),
  process: (source, file) =>
    transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'js',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      sourcefile: file,
      supported: { 'dynamic-import': false },
    }),
};
