const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };

const NATIVE_IMPORTS = {
  group: [
    '@bugsnag/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@stripe/*',
    'expo-background-task',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-linking',
    'expo-location',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
    'expo-task-manager',
    'react-native-maps',
  ],
  message: 'Only src/services/ imports a module that needs a phone.',
};

const BARREL_IMPORTS = ['@expo/vector-icons', 'date-fns', 'date-fns-tz'].map((name) => ({
  name,
  message: 'Import a subpath: Metro bundles everything that the package index exports.',
}));

const TIME_ZONE_FORMAT_IMPORTS = {
  group: ['date-fns-tz/format*'],
  message: 'This module imports all of date-fns. Use formatInTimeZone from utils/dateFormat.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { paths: BARREL_IMPORTS, patterns: [TIME_ZONE_FORMAT_IMPORTS, ...patterns] },
  ],
});

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'android/', 'ios/', 'server/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // These two parse every imported package, which takes most of the run time.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: { ...restrictImports(DEV_IMPORTS, NATIVE_IMPORTS), 'no-console': 'error' },
  },
  { files: ['src/services/**'], ignores: ['**/*.test.js'], rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['src/**'],
    ignores: ['src/constants/theme.js', '**/*.test.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from the theme.',
        },
      ],
    },
  },
  { files: ['**/*.test.js', 'dev/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '**/*.test.js', 'dev/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
