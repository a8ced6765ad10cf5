const alias = require('./aliases');

// Jest runs modules as CommonJS, where `import()` needs an experimental Node flag.
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => {
          const loaded = require(${source});
          return loaded.__esModule ? loaded : { ...loaded, default: loaded };
        })`
      );
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: [importAsRequire] } },
  overrides: [
    {
      exclude: file => Boolean(file?.includes('node_modules')),
      plugins: [['module-resolver', { alias, cwd: __dirname }]],
    },
  ],
};
