// Checks what can be checked without Xcode or the Android SDK: every native
// file parses, and autolinking finds every native dependency and local module.
const {execFileSync, spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {parse, registerDynamicLanguage} = require('@ast-grep/napi');
const xcode = require('xcode');
const {dependencies} = require('../package.json');
const reactNativeConfig = require('../react-native.config');

process.chdir(path.join(__dirname, '..'));
registerDynamicLanguage({
  kotlin: require('@ast-grep/lang-kotlin'),
  swift: require('@ast-grep/lang-swift'),
});

const PLATFORMS = {
  android: {expoName: 'android', buildFilePattern: /^build\.gradle/},
  ios: {expoName: 'apple', buildFilePattern: /\.podspec$/},
};

/** The parser marks bad input as ERROR and inserts a missing token with no text. */
function findInvalidNode(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return node;
  }
  return node.children().map(findInvalidNode).find(Boolean);
}

function parseSource(language, file) {
  const root = parse(language, fs.readFileSync(file, 'utf8')).root();
  const invalidNode = findInvalidNode(root);
  if (invalidNode) {
    throw new Error(
      `Syntax error at line ${invalidNode.range().start.line + 1}`,
    );
  }
}

function parseXml(file) {
  const {error, stderr} = spawnSync('xmllint', ['--noout', '--nonet', file]);
  // xmllint reports an undeclared namespace prefix but exits with status 0.
  if (error || stderr.length > 0) {
    throw error ?? new Error(stderr.toString());
  }
}

function parseJson(file) {
  JSON.parse(fs.readFileSync(file, 'utf8'));
}

const PARSERS = {
  '.entitlements': parseXml,
  '.json': parseJson,
  '.kt': file => parseSource('kotlin', file),
  '.pbxproj': file => xcode.project(file).parseSync(),
  '.plist': parseXml,
  '.storekit': parseJson,
  '.storyboard': parseXml,
  '.swift': file => parseSource('swift', file),
  '.xcprivacy': parseXml,
  '.xcscheme': parseXml,
  '.xml': parseXml,
};

/** Lists through Git, which leaves out Pods and build output. */
function listNativeFiles() {
  const options = ['-z', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', [
    'ls-files',
    ...options,
    'android',
    'ios',
    'modules',
  ])
    .toString()
    .split('\0')
    .filter(file => path.extname(file) in PARSERS && fs.existsSync(file));
}

function findSyntaxErrors(file) {
  try {
    PARSERS[path.extname(file)](file);
    return [];
  } catch (error) {
    return [`${file}: ${error.message}`];
  }
}

function hasNativeCode(packageDirectory, platform) {
  return [packageDirectory, path.join(packageDirectory, platform)]
    .filter(fs.existsSync)
    .flatMap(directory => fs.readdirSync(directory))
    .some(fileName => PLATFORMS[platform].buildFilePattern.test(fileName));
}

function listNativePackages(platform) {
  const libraryNames = Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(
      name =>
        reactNativeConfig.dependencies[name]?.platforms[platform] !== null,
    )
    .filter(name => hasNativeCode(path.join('node_modules', name), platform));
  const moduleNames = fs
    .readdirSync('modules')
    .filter(name => hasNativeCode(path.join('modules', name), platform));
  return [...libraryNames, ...moduleNames];
}

function runAutolinking(command, platform) {
  const cliFile = require.resolve('expo/bin/autolinking');
  const cliArguments = [cliFile, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments));
}

function listLinkedPackages(platform) {
  const reactNativeResult = runAutolinking('react-native-config', platform);
  const expoResult = runAutolinking('resolve', PLATFORMS[platform].expoName);
  return [
    ...Object.keys(reactNativeResult.dependencies),
    ...expoResult.modules.map(expoModule => expoModule.packageName),
  ];
}

function findAutolinkingErrors(platform) {
  const linkedNames = listLinkedPackages(platform);
  return listNativePackages(platform)
    .filter(name => !linkedNames.includes(name))
    .map(name => `Autolinking misses ${name} on ${platform}.`);
}

const nativeFiles = listNativeFiles();
const errors = [
  ...nativeFiles.flatMap(findSyntaxErrors),
  ...Object.keys(PLATFORMS).flatMap(findAutolinkingErrors),
];
errors.forEach(message => console.error(message));
console.info(`native: ${nativeFiles.length} files, ${errors.length} errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
