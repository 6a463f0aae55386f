import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** Each folder, and the other folders that it may import. */
const mayImport = {
  core: [],
  theme: ['core'],
  targets: ['core', 'theme'],
  modules: ['core', 'theme'],
  server: ['core', 'theme'],
  services: ['core', 'targets', 'modules'],
  state: ['core', 'services'],
  ui: ['core', 'theme', 'state'],
  app: ['core', 'theme', 'state', 'ui'],
  runtime: ['core', 'theme', 'services', 'state', 'ui', 'app'],
  scripts: ['core', 'theme', 'server'],
};
const folders = [...Object.keys(mayImport), 'dev', 'test', 'bench'];

const phonePackages = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'This folder also runs without React Native.',
};
const nodePackages = { group: ['node:*'], message: 'This folder also runs on the phone.' };
const serviceImplementations = {
  group: ['@/services/*'],
  allowTypeImports: true,
  message: 'Services are handed in by the entry point: import their types only.',
};
const furtherLimits = {
  core: [phonePackages, nodePackages],
  theme: [phonePackages, nodePackages],
  server: [phonePackages],
  state: [serviceImplementations],
  runtime: [serviceImplementations],
};

const folderBoundaries = Object.entries(mayImport).map(([folder, allowed]) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: folders
              .filter((other) => other !== folder && !allowed.includes(other))
              .map((other) => `@/${other}/*`),
            message: `${folder}/ may import only: ${allowed.join(', ') || 'itself'}.`,
          },
          { regex: '^\\.\\./', message: 'Reach other folders through @/.' },
          ...(furtherLimits[folder] ?? []),
        ],
      },
    ],
  },
}));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'ios', 'android', 'test-results']),
  expo,
  {
    // tsc checks what packages export; parsing them again here takes minutes.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['*.{js,cjs}', '{dev,scripts}/**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  folderBoundaries,
]);
