const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'providers', 'store', 'storage', 'services', 'domain'];

function createZone(target, sources) {
  return { target: `./src/${target}`, from: sources.map((source) => `./src/${source}`) };
}

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => createZone(layer, LAYERS.slice(0, index + 1))),
  ...['store', 'storage', 'services'].map((layer) => createZone(layer, ['design-system'])),
  ...['content', 'locales'].map((layer) => createZone(layer, [...LAYERS.slice(0, -1), 'design-system'])),
  createZone('domain', ['content', 'locales', 'design-system']),
  createZone('design-system', LAYERS),
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.ci/node', 'android', 'ios'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', '@expo-google-fonts/plus-jakarta-sans'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath; the package root adds every export to the bundle.',
        })),
        ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({
          name,
          message: 'Import zod/v3; the version 4 entry points add about 600 kB of bytecode, mostly locales.',
        })),
      ],
    },
  },
  {
    files: ['test/fakes/**'],
    rules: { 'no-restricted-globals': ['error', 'jest'] },
  },
  {
    // A jest.mock factory can load modules only with require.
    files: ['test/**', 'bench/**', '**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
