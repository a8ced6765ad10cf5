// Who may import whom, as rules for dependency-cruiser.

/** Forbids the folders `lower`, inside `root`, to import the folders or files `higher`. */
const neverImports = (root, lower, higher) => ({
  name: 'imports-run-downward',
  from: { path: `^${root}/(${lower.join('|')})/` },
  to: { path: `^${root}/(${higher.join('|')})[/.]` },
});

const backendWiring = ['features', 'backend', 'platform', 'main'];
const backendEntrances = ['api', 'websocket', 'jobs'];
const appViews = ['App', 'screens', 'components'];

export const importRules = [
  { name: 'no-import-circles', from: {}, to: { circular: true } },
  {
    // An import that cannot be followed would escape every other rule.
    name: 'own-imports-resolve',
    from: {},
    to: { couldNotResolve: true, path: '^(\\.|@(components|hooks|screens|services|stargazing)/)' },
  },
  { name: 'core-has-no-io', from: { path: '^core/' }, to: { dependencyTypes: ['core'] } },
  {
    name: 'core-stands-alone',
    from: { path: '^core/' },
    to: { path: '^(backend|mobile)/|node_modules/(@types/)?react' },
  },
  {
    name: 'app-and-backend-share-only-core',
    from: { path: '^(backend|mobile)/' },
    to: { path: '^(backend|mobile)/', pathNot: '^$1/' },
  },

  neverImports('backend/src', backendEntrances, backendWiring),
  neverImports('backend/src', ['services'], [...backendWiring, ...backendEntrances]),
  neverImports(
    'backend/src',
    ['db', 'providers', 'email', 'events'],
    [...backendWiring, ...backendEntrances, 'services']
  ),

  neverImports('mobile/src', ['components'], ['App', 'screens']),
  neverImports('mobile/src', ['hooks'], appViews),
  neverImports(
    'mobile/src',
    ['services', 'store', 'utils', 'theme', 'config'],
    [...appViews, 'navigation', 'hooks']
  ),
].map(rule => ({ severity: 'error', ...rule }));
