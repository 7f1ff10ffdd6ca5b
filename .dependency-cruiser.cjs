/** A server feature imports only from the layers before its own. */
const FEATURE_LAYERS = [
  ['users'],
  ['notifications', 'payments', 'photos', 'adminLog'],
  ['auth', 'clubs', 'ratings'],
  ['reservations'],
  ['availability'],
  ['bookings'],
  ['matches', 'tournaments', 'coaches', 'slotAlerts'],
  ['profiles', 'players', 'clubSettings', 'clubCalendar', 'linkPreviews'],
  ['clubImport', 'clubExport', 'clubReports', 'privacy'],
  ['admin', 'system', 'telegram'],
  ['moderation'],
];

const matchFeatures = (names) => `^server/src/features/(${names.join('|')})/`;
const forbidImports = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImports(
      'no-runtime-cycle',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    ),
    forbidImports('core-is-independent', { path: '^core/src' }, { path: '^(app|server)/' }),
    forbidImports('core-has-no-io', { path: '^core/src' }, { dependencyTypes: ['core'] }),
    forbidImports('app-excludes-server', { path: '^app/src' }, { path: '^(server|app/test)/' }),
    forbidImports(
      'source-excludes-dev',
      { path: '^server/src' },
      { path: '^(app|bench|e2e|server/(dev|test))/' },
    ),
    forbidImports(
      'infrastructure-excludes-features',
      { path: '^server/src/(http|adapters|database)/' },
      { path: '^server/src/features/', reachable: true },
    ),
    forbidImports('dev-excludes-test', { path: '^server/dev' }, { path: '^(e2e|server/test)/' }),
    forbidImports(
      'app-loads-schemas-on-demand',
      { path: '^app/src', pathNot: 'api/validateBody' },
      {
        path: '^core/src/contract/',
        pathNot: '/(route|live)\\.ts$',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbidImports(
      'app-has-no-time-zone-database',
      { path: '^app/src' },
      {
        path: '^core/src/domain/(timeZones|schedule|availability)',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbidImports(
      'feature-has-a-layer',
      { path: '^server/src/features/[^/]+/', pathNot: matchFeatures(FEATURE_LAYERS.flat()) },
      {},
    ),
    ...FEATURE_LAYERS.map((names, index) =>
      forbidImports(
        `feature-layer-${index}`,
        { path: matchFeatures(names) },
        {
          path: matchFeatures(FEATURE_LAYERS.slice(index).flat()),
          pathNot: '^server/src/features/$1/',
        },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
