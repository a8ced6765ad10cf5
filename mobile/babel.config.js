const alias = require('./aliases');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: file => Boolean(file?.includes('node_modules')),
      plugins: [['module-resolver', { alias, cwd: __dirname }]],
    },
  ],
};
