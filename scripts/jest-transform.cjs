const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

/** Compiles TypeScript and ESM-only packages for the tests that run on plain Node. */
module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha1').update(`${version}${file}${source}`).digest('hex'),
  process: (source, file) =>
    transformSync(source, {
      loader: file.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      sourcefile: file,
      supported: { 'dynamic-import': false },
    }),
};
