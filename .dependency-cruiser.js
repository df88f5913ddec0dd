const TESTS = '\\.(test|spec)\\.tsx?$|/testing/';
const CORE = '^packages/core/src/';
const SERVER = '^apps/server/src/';
const APP = '^apps/mobile/src/';

const SAMPLES = `${CORE}testing/sample-`;

const rule = (name, comment, from, to) => ({
  name,
  comment,
  severity: 'error',
  from: { path: from.path, pathNot: [TESTS, ...(from.pathNot ?? [])] },
  to,
});

export default {
  forbidden: [
    {
      name: 'no-cycles',
      comment: 'Imports run one way. Types are erased, so they alone may point back.',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    { name: 'resolvable', severity: 'error', from: { pathNot: '/public/' }, to: { couldNotResolve: true } },
    rule(
      'no-test-code',
      'The product imports no test code.',
      { path: [CORE, SERVER, APP] },
      { path: TESTS, pathNot: ['node_modules', SAMPLES] },
    ),
    rule(
      'samples-for-trying-out',
      'Only the Try-out tools load the sample journal.',
      { path: [CORE, SERVER, APP], pathNot: [`${APP}try-out/`] },
      { path: SAMPLES },
    ),
    rule(
      'core-stands-alone',
      'Core knows nothing of React, Expo, Node or the apps: it is handed its world.',
      { path: CORE },
      { pathNot: [CORE, '^node_modules/(immer|valibot|@scure|@noble)/'] },
    ),
    rule(
      'server-shares-little',
      "The server uses only core's api and questions.",
      { path: SERVER },
      { path: [CORE, '^apps/mobile/'], pathNot: `${CORE}(api|questions)/` },
    ),
    rule('app-without-server', 'The app reaches the server over HTTP only.', { path: APP }, { path: SERVER }),
    rule('app-without-node', 'A phone has no Node.', { path: APP }, { dependencyTypes: ['core'] }),
    rule(
      'screens-stand-apart',
      'No screen imports another. What they share lives in parts or ui.',
      { path: `${APP}screens/([^/]+)/` },
      { path: `${APP}screens/`, pathNot: `${APP}screens/$1/` },
    ),
    rule(
      'screens-without-platform',
      'Screens reach the device through core, and read only its two constants directly.',
      { path: `${APP}(screens|parts)/` },
      { path: `${APP}platform/`, pathNot: `${APP}platform/(region|server-url)\\.ts$` },
    ),
    rule(
      'parts-without-screens',
      'Parts serve screens, not the reverse.',
      { path: `${APP}parts/` },
      { path: `${APP}screens/` },
    ),
    rule(
      'platform-without-screens',
      'Adapters know core and nothing that draws.',
      { path: `${APP}platform/` },
      { path: `${APP}(screens|parts|ui|navigation)/` },
    ),
    rule(
      'ui-knows-no-journal',
      'Tokens and primitives know nothing of the journal.',
      { path: `${APP}ui/` },
      { path: [CORE, APP], pathNot: `${APP}ui/` },
    ),
    rule(
      'try-out-through-its-seam',
      'Only the seam, which a release swaps for an empty one, may lead into the Try-out tools.',
      { path: '^apps/mobile/', pathNot: [`${APP}try-out/`] },
      { path: `${APP}try-out/`, pathNot: `${APP}try-out/seam\\.ts$` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(public/sqlite|ios|android|\\.expo|dist)/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
