const { compilerOptions } = require('./tsconfig.json');

/** The path aliases for Babel, which serves Metro and Jest too. tsconfig.json holds the one list. */
module.exports = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    alias.replace('/*', ''),
    target.replace('/*', ''),
  ])
);
