/** Returns an override that forbids the source files of `layer` to import `forbiddenLayers` or dev/. */
function restrictImports(layer, forbiddenLayers, forbiddenPackages = []) {
  return {
    files: [`src/${layer}/**`],
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: forbiddenPackages,
          patterns: [
            ...forbiddenLayers.map(name => `**/../${name}/**`),
            '**/dev/**',
            ...(layer === 'platform' ? [] : ['**/platform/native/**']),
          ],
        },
      ],
    },
  };
}

const REACT_PACKAGES = ['react', 'react-native'];
const UI_LAYERS = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'context',
  'theme',
];
const ABOVE_REPOSITORIES = [...UI_LAYERS, 'usecases', 'sync', 'store', 'api'];
const STORAGE_LAYERS = ['services', 'repositories', 'database'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    '/server/',
    'dev/preview/dist/',
    'src/api/schema.d.ts',
  ],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    restrictImports('*', []),
    restrictImports(
      'domain',
      [...ABOVE_REPOSITORIES, ...STORAGE_LAYERS, 'platform', 'formats'],
      REACT_PACKAGES,
    ),
    restrictImports(
      'formats',
      [...ABOVE_REPOSITORIES, ...STORAGE_LAYERS, 'platform'],
      REACT_PACKAGES,
    ),
    restrictImports('platform', ['screens', 'usecases', ...STORAGE_LAYERS]),
    restrictImports(
      'database',
      [...ABOVE_REPOSITORIES, 'services', 'repositories'],
      REACT_PACKAGES,
    ),
    restrictImports(
      'repositories',
      [...ABOVE_REPOSITORIES, 'services'],
      REACT_PACKAGES,
    ),
    ...['services', 'usecases', 'sync', 'api', 'store'].map(layer =>
      restrictImports(layer, UI_LAYERS, REACT_PACKAGES),
    ),
    ...['components', 'hooks', 'context', 'theme'].map(layer =>
      restrictImports(layer, ['screens']),
    ),
    {
      files: ['dev/**', 'e2e/**', 'bench/**', '*.config.*'],
      env: { node: true, browser: true },
    },
    {
      files: ['*.mjs'],
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
    },
  ],
};
