// A Jest transformer for code that needs no Babel plugin. It is many times quicker.
const { transformSync } = require('esbuild');

module.exports = {
  process(source, file) {
    const loader = /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx';
    return transformSync(source, {
      loader,
      // By the name .mjs, esbuild would import defaults as Node does and not as Metro does.
      sourcefile: file.replace(/\.mjs$/, '.js'),
      sourcemap: true,
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
    });
  },
};
