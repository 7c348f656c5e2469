// Generates the open-source notices from the lockfile. With --check, fails if
// the committed file is stale.
const fs = require('node:fs');
const path = require('node:path');
const {packages: lockEntries} = require('../package-lock.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_PATH = 'src/constants/licenses.json';

// The lockfile lists these as production dependencies, but they run only at
// build time, in a debug build or in a browser. `npm run bundle` fails if a
// pattern hides a package that is in a release bundle.
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro)/,
  /^@expo\/expo-modules-macros-plugin$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/|babel-)/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(chalk|commander|find-up|picocolors|tinyglobby|ws|yargs)$/,
  /^(convert-source-map|loose-envify|plist|pngjs|xml2js)$/,
  /^(opencollective-postinstall|sf-symbols-typescript|type-fest)$/,
  /^(pretty-format|react-devtools-core|react-refresh)$/,
  /^(@egjs\/hammerjs|fontfaceobserver|html2canvas)$/,
];

/** Returns the lockfile key that Node resolves `name` to from `parentKey`. */
function resolveLockKey(parentKey, name) {
  const key = path.posix.join(parentKey, 'node_modules', name);
  if (key in lockEntries) {
    return key;
  }
  if (parentKey === '.') {
    throw new Error(`package-lock.json has no entry for dependency ${name}`);
  }
  return resolveLockKey(path.posix.dirname(parentKey), name);
}

function isShipped(name) {
  return !UNSHIPPED_PACKAGE_PATTERNS.some(pattern => pattern.test(name));
}

function listShippedLockKeys() {
  // A Set iterates over the keys added during the iteration.
  const keys = new Set(['']);
  for (const key of keys) {
    Object.keys(lockEntries[key].dependencies ?? {})
      .filter(isShipped)
      .forEach(name => keys.add(resolveLockKey(key || '.', name)));
  }
  keys.delete('');
  return [...keys];
}

function readCopyright(lockKey) {
  const directory = path.join(PROJECT_ROOT, lockKey);
  const fileName = fs
    .readdirSync(directory)
    .find(name => /^licen[sc]e/i.test(name));
  const text = fileName
    ? fs.readFileSync(path.join(directory, fileName), 'utf8')
    : '';
  return text.match(/^\s*(Copyright (?:\([cC]\)|©|\d{4}).*)/m)?.[1].trim();
}

function createNotice(lockKey) {
  const {version, license} = lockEntries[lockKey];
  const name = lockKey.split('node_modules/').at(-1);
  return {name, version, license, copyright: readCopyright(lockKey)};
}

/** Returns the JSON text of the distinct `notices`, sorted by name. */
function formatNotices(notices) {
  const distinctTexts = new Set(notices.map(notice => JSON.stringify(notice)));
  const sortedNotices = [...distinctTexts].sort().map(text => JSON.parse(text));
  return `${JSON.stringify(sortedNotices, null, 2)}\n`;
}

const outputFile = path.join(PROJECT_ROOT, OUTPUT_PATH);
const expectedText = formatNotices(listShippedLockKeys().map(createNotice));

if (!process.argv.includes('--check')) {
  fs.writeFileSync(outputFile, expectedText);
} else if (fs.readFileSync(outputFile, 'utf8') !== expectedText) {
  console.error(`${OUTPUT_PATH} is stale: run "npm run licenses".`);
  process.exitCode = 1;
}
