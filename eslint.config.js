import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';

const STYLE_SHEET_CALL =
  "CallExpression:matches([callee.object.name='StyleSheet'], [callee.name='createThemedStyles'])";
const FIND_QUERY_CALL = 'CallExpression[callee.property.name=/^find(All)?By/]';
const PHYSICAL_STYLE_PROPERTY =
  '/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius))$/';

/** Rejects imports of the named workspaces, by package name or by relative path. */
function restrictWorkspaceImports(workspaceNames, paths = []) {
  const names = workspaceNames.join('|');
  const pattern = {
    regex: `^(@hanjip/|(\\.\\./)+)(${names})(/|$)`,
    message: 'Imports point one way: dev -> app, server -> domain.',
  };
  return { 'no-restricted-imports': ['error', { paths, patterns: [pattern] }] };
}

const LOCAL_DATE_IMPORT = {
  name: '@hanjip/domain/dates',
  importNames: ['getLocalDate'],
  message: 'Use getTimeZoneDate or getDeviceDate: Hermes throws for a time zone that it lacks.',
};

/** The directories of app/src, from the top layer down. A layer imports only from itself and below. */
const APP_LAYERS = [
  ['navigation/**', 'screens/**'],
  ['components/!(ui)/**'],
  ['modals/**'],
  ['components/ui/**'],
  ['hooks/**', 'queries/**'],
  ['services/**', 'stores/**'],
  ['utils/**', 'config/**', 'locales/**'],
].map((patterns) => patterns.map((pattern) => `./app/src/${pattern}`));

const APP_LAYER_ZONES = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers of app/src.',
}));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // The resolver of eslint-plugin-import does not read package.json "exports".
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['domain/src/**'], rules: restrictWorkspaceImports(['app', 'server', 'dev']) },
  {
    files: ['server/src/**'],
    rules: { ...restrictWorkspaceImports(['app', 'dev']), 'no-console': 'error' },
  },
  {
    files: ['app/*.js', 'app/src/**'],
    plugins: { i18next },
    rules: {
      ...restrictWorkspaceImports(['server', 'dev'], [LOCAL_DATE_IMPORT]),
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: APP_LAYER_ZONES },
      ],
      'no-console': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'aria-label',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `${STYLE_SHEET_CALL} Property[key.name=${PHYSICAL_STYLE_PROPERTY}]`,
          message: 'Use the start/end property so that the layout mirrors for right-to-left text.',
        },
        {
          selector: `${STYLE_SHEET_CALL} Property[key.name='direction']`,
          message: 'Set direction inline: react-native-web rejects it in a StyleSheet.',
        },
      ],
    },
  },
  { files: ['app/src/utils/deviceDate.js'], rules: restrictWorkspaceImports(['server', 'dev']) },
  {
    files: ['app/test/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:not(ExpressionStatement) > AwaitExpression > ${FIND_QUERY_CALL}`,
          message:
            'A render can replace the result of a findBy query. Use expectText, waitFor with a getBy query, or support/interactions.js.',
        },
      ],
    },
  },
]);
