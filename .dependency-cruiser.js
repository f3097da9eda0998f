/** A service may call only the services before it. */
const SERVICE_ORDER = [
  'notifications',
  'consents',
  'staff',
  'sign-in',
  'profile',
  'lenders',
  'documents',
  'report',
  'offers',
  'applications',
  'complaints',
  'disputes',
  'closed-loans',
  'alerts',
  'plan',
  'home',
  'privacy',
];

/** The files that may combine any services. */
const COMPOSING_FILES = '(routes|jobs|workflow)\\.ts$';

const serviceOrderRules = SERVICE_ORDER.slice(0, -1).map((feature, index) => ({
  name: `${feature}-calls-only-earlier-services`,
  from: { path: `^server/features/${feature}/`, pathNot: COMPOSING_FILES },
  to: { path: `^server/features/(${SERVICE_ORDER.slice(index + 1).join('|')})/` },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  {
    name: 'core-imports-only-zod',
    from: { path: '^core/' },
    to: { pathNot: '^(core|node_modules/zod)/' },
  },
  {
    name: 'apps-do-not-import-each-other',
    from: { path: '^(server|phone|console)/' },
    to: { path: '^(server|phone|console)/', pathNot: '^$1/' },
  },
  {
    name: 'shipped-code-imports-no-tooling',
    from: { path: '^(core|server|phone|console)/' },
    to: { path: '^(dev|test|bench)/' },
  },
  { name: 'dev-does-not-import-tests', from: { path: '^(dev|bench)/' }, to: { path: '^test/' } },
  {
    name: 'only-entry-points-pick-adapters',
    from: {
      path: '^(server|phone)/',
      pathNot: '^(server|phone)/(main\\.tsx?$|production-(settings|ports)|adapters/|commands/)',
    },
    to: { path: '^(server|phone)/adapters/' },
  },
  {
    name: 'server-features-import-only-services',
    from: { path: '^server/features/([^/]+)/' },
    to: { path: '^server/features/', pathNot: ['^server/features/$1/', '/service\\.ts$'] },
  },
  {
    name: 'services-do-not-import-composing-files',
    from: { path: '^server/features/', pathNot: COMPOSING_FILES },
    to: { path: `^server/features/.*${COMPOSING_FILES}` },
  },
  ...serviceOrderRules,
  {
    name: 'phone-features-import-only-queries-and-parts',
    from: { path: '^phone/features/([^/]+)/' },
    to: { path: '^phone/features/', pathNot: ['^phone/features/$1/', '/queries\\.ts$', '/parts/'] },
  },
  {
    name: 'infrastructure-imports-no-feature',
    from: { path: '^(server|phone|console)/(db|http|jobs|pdf|ui|api|adapters)/' },
    to: { path: '^(server|phone|console)/features/' },
  },
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(phone|console|dev/phone)/(dist|\\.expo|android|ios|expo-env)' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
