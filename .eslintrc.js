// The directories of src, lowest first. Each imports only from earlier rows.
const LAYERS = [
  ['utils'],
  ['ndef', 'table', 'billing'],
  ['nfc'],
  ['constants'],
  ['forms', 'actions', 'export'],
  ['storage'],
  ['batch'],
  ['hooks'],
  ['components'],
  ['screens'],
];
const REACT_DIRECTORIES = ['hooks', 'components', 'screens'];
const REACT_NATIVE_DIRECTORIES = [...REACT_DIRECTORIES, 'constants', 'actions'];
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

/** Returns an override that forbids `files` to import what `patterns` match, or dev/. */
function restrictImports(files, patterns = [], packageNames = []) {
  const group = ['./dev', '**/../dev', ...patterns];
  const message = 'See the import direction in docs/architecture.md.';
  const options = {paths: packageNames, patterns: [{group, message}]};
  return {files, rules: {'no-restricted-imports': ['error', options]}};
}

/** Returns the override of `directory`, which is in the row `layerIndex` of LAYERS. */
function restrictDirectory(directory, layerIndex) {
  const patterns = LAYERS.slice(layerIndex)
    .flat()
    .filter(name => name !== directory)
    .map(name => `**/../${name}`);
  const packageNames = [
    !REACT_DIRECTORIES.includes(directory) && 'react',
    !REACT_NATIVE_DIRECTORIES.includes(directory) && 'react-native',
  ].filter(Boolean);
  return restrictImports([`src/${directory}/**`], patterns, packageNames);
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
    restrictImports(['./index.js', 'App.js', 'src/**', 'modules/**']),
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory => restrictDirectory(directory, layerIndex)),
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
