const UI_LAYERS = ['screens', 'components', 'hooks'];
const SERVICE_LAYERS = [
  'nfc',
  'storage',
  'billing',
  'actions',
  'batch',
  'export',
];
const FONT_SIZE_LITERAL = {
  selector: 'Property[key.name="fontSize"] > Literal',
  message: 'Use a font of src/constants/theme.js.',
};
const UNGUARDED_CONTROL = {
  selector:
    'ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/^(Button|IconButton|Pressable|Touchable.*)$/]',
  message: 'Use a control of src/components/base, which ignores a double tap.',
};
const PLATFORM_BRANCH = {
  selector: 'ImportSpecifier[imported.name=/^(IS_IOS|Platform)$/]',
  message: 'A *.once.test.js suite never runs as Android.',
};

/** Returns an override that forbids `files` to import `directories` or dev/. */
function restrictImports(files, directories, packageNames = []) {
  const group = ['dev', ...directories].flatMap(directory => [
    `./${directory}`,
    `**/../${directory}`,
  ]);
  const message = 'See the import direction in docs/architecture.md.';
  const options = {paths: packageNames, patterns: [{group, message}]};
  return {files, rules: {'no-restricted-imports': ['error', options]}};
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {performance: 'readonly'},
  ignorePatterns: ['/android', '/ios', '/dist', '/coverage', '/test-results'],
  rules: {
    // Tag commands and record headers are bit fields.
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
    // React Navigation and Paper take render functions as props.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    restrictImports(['./index.js', 'App.js', 'src/**', 'modules/**'], []),
    restrictImports(['src/components/**'], ['screens']),
    restrictImports(['src/hooks/**'], ['screens', 'components']),
    restrictImports(
      [...SERVICE_LAYERS, 'constants'].map(name => `src/${name}/**`),
      UI_LAYERS,
      ['react'],
    ),
    restrictImports(
      ['src/forms/**'],
      [...UI_LAYERS, 'batch', 'export'],
      ['react'],
    ),
    restrictImports(
      ['src/ndef/**', 'src/table/**', 'src/utils/**', 'src/nfc/type2/**'],
      [...UI_LAYERS, ...SERVICE_LAYERS],
      ['react', 'react-native'],
    ),
    {
      files: ['App.js', 'src/**'],
      excludedFiles: ['src/constants/theme.js'],
      rules: {
        'no-restricted-syntax': ['error', FONT_SIZE_LITERAL, UNGUARDED_CONTROL],
      },
    },
    {
      files: ['src/components/base/**'],
      rules: {'no-restricted-syntax': ['error', FONT_SIZE_LITERAL]},
    },
    {files: ['__tests__/**'], env: {jest: true}},
    {
      files: ['*.once.test.js'],
      rules: {'no-restricted-syntax': ['error', PLATFORM_BRANCH]},
    },
    {files: ['bench/**', 'e2e/**', 'scripts/**'], env: {node: true}},
    {files: ['e2e/**'], rules: {'jest/valid-expect': 'off'}},
  ],
};
