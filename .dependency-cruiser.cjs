/** A server feature imports only from the layers before its own. */
const FEATURE_LAYERS = [
  ['users'],
  ['notifications', 'payments', 'photos', 'adminLog'],
  ['auth', 'clubs'],
  ['reservations', 'ledger', 'invitations'],
  ['customers'],
  ['orders', 'ratings', 'payouts'],
  ['availability', 'commitments', 'credit'],
  ['activity', 'calls', 'shifts', 'bookings', 'coaches'],
  ['matches', 'tournaments', 'lessons', 'slotAlerts'],
  ['classes'],
  ['profiles', 'players', 'clubSettings', 'clubCalendar', 'linkPreviews'],
  ['clubImport', 'clubExport', 'clubReports', 'clubPage', 'privacy', 'products'],
  ['admin', 'agenda', 'status', 'system', 'telegram'],
  ['moderation'],
];

const APP_LAYERS = [
  ['platform'],
  ['state'],
  ['api'],
  ['screenPaths'],
  ['ui'],
  ['components'],
  ['features'],
  ['navigation'],
];

const APP_FEATURE_LAYERS = [
  ['legal', 'notifications', 'ratings', 'telegram'],
  ['auth', 'payments', 'slotAlerts'],
  ['orders', 'availability', 'privacy'],
  ['credit'],
  ['customers', 'payouts', 'moderation', 'status'],
  ['products'],
  ['matches', 'tournaments', 'coaches', 'clubSettings', 'clubExport'],
  ['activity', 'shifts', 'clubReports', 'clubPage'],
  ['lessons', 'players', 'clubCalendar', 'clubImport', 'admin'],
  ['classes'],
  ['agenda', 'bookings', 'clubs'],
  ['profiles'],
];

const forbidImports = (name, from, to) => ({ name, severity: 'error', from, to });

/** Each subdirectory of `directory` must be in `layers`, and imports only from the layers before its own. */
function defineLayerRules(ruleName, directory, layers) {
  const matchSubdirectories = (names) => `^${directory}/(${names.join('|')})/`;
  const unlistedModules = {
    path: `^${directory}/[^/]+/`,
    pathNot: matchSubdirectories(layers.flat()),
  };
  return [
    forbidImports(`${ruleName}-has-a-layer`, unlistedModules, {}),
    ...layers.map((names, index) =>
      forbidImports(
        `${ruleName}-layer-${index}`,
        { path: matchSubdirectories(names) },
        { path: matchSubdirectories(layers.slice(index).flat()), pathNot: `^${directory}/$1/` },
      ),
    ),
  ];
}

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
    forbidImports('no-app-cycle', { path: '^app/src' }, { circular: true }),
    ...defineLayerRules('server-feature', 'server/src/features', FEATURE_LAYERS),
    ...defineLayerRules('app-directory', 'app/src', APP_LAYERS),
    ...defineLayerRules('app-feature', 'app/src/features', APP_FEATURE_LAYERS),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
