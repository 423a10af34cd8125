import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** What each layer may import through `@/`. A feature reaches its own files through `./`. */
const ALLOWED_LAYERS = {
  domain: ['domain'],
  ui: ['ui'],
  storage: ['storage', 'domain'],
  platform: ['platform', 'domain'],
  services: ['services', 'storage', 'domain'],
  features: ['features/common', 'ui', 'services', 'domain'],
  shell: ['shell', 'features', 'ui', 'services', 'domain'],
  app: ['features', 'shell'],
};

const PACKAGE_OWNERS = [
  { pattern: '^@nozbe/watermelondb', layers: ['storage'] },
  {
    pattern:
      '^(expo-(?!router|font|status-bar)|@react-native-community/netinfo|react-native-view-shot)',
    layers: ['platform'],
  },
  {
    pattern: '^(react|expo|@lingui/react)',
    layers: ['ui', 'platform', 'features', 'shell', 'app'],
  },
];

const REACT_NATIVE_EXPORT_OWNERS = [
  { importNames: ['Text', 'TextInput', 'Pressable', 'Switch', 'Modal'], layers: ['ui'] },
  { importNames: ['Vibration', 'Share', 'Linking', 'AppState'], layers: ['platform'] },
  // Alert does nothing in a browser, and I18nManager needs a restart.
  { importNames: ['Alert', 'I18nManager'], layers: [] },
];

function describeOwners(layers) {
  return layers.length > 0 ? `Allowed only in: ${layers.join(', ')}.` : 'Not allowed in any layer.';
}

function createLayerConfig([layer, allowedLayers]) {
  const isForbidden = ({ layers }) => !layers.includes(layer);
  const patterns = [
    {
      regex: `^@/(?!(${allowedLayers.join('|')})/)`,
      message: `${layer} may import only: ${allowedLayers.join(', ')}.`,
    },
    { regex: '^\\.\\./', message: 'Import other directories through @/.' },
    ...PACKAGE_OWNERS.filter(isForbidden).map(({ pattern, layers }) => ({
      regex: pattern,
      message: describeOwners(layers),
    })),
  ];
  const paths = REACT_NATIVE_EXPORT_OWNERS.filter(isForbidden).map(({ importNames, layers }) => ({
    name: 'react-native',
    importNames,
    message: describeOwners(layers),
  }));
  // no-restricted-imports does not check import().
  const dynamicImports = patterns.map(({ regex, message }) => ({
    selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\u002F')}/]`,
    message,
  }));
  return {
    files: [`src/${layer}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns, paths }],
      'no-restricted-syntax': ['error', ...dynamicImports],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'build/',
    'test-results/',
    'android/',
    'ios/',
    'assets/generated/',
    'src/shell/catalogues/compiled/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['*.ts', '{src,dev,scripts,plugins}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended, lingui.configs['flat/recommended']],
  },
  { files: ['test/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
);
