// Generates the open-source notices from the lockfile. With --check, fails if
// the committed file is stale.
const fs = require('node:fs');
const path = require('node:path');
const {packages: lockEntries} = require('../package-lock.json');
const {extractTerms, listCopyrights} = require('./licenseText');

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_PATH = 'src/constants/licenses.json';

// The lockfile lists these as production dependencies, but they run only at
// build time, in a debug build, in a browser or in Node. `npm run bundle` fails if a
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
  /^(archiver-node|graceful-fs|unzipper-esm)$/,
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

function readPackage(lockKey) {
  const directory = path.join(PROJECT_ROOT, lockKey);
  const texts = fs
    .readdirSync(directory)
    .filter(fileName => /^(licen[sc]e|notice)/i.test(fileName))
    .map(fileName => fs.readFileSync(path.join(directory, fileName), 'utf8'));
  const {version, license} = lockEntries[lockKey];
  return {
    name: lockKey.split('node_modules/').at(-1),
    version,
    license,
    copyright: texts.flatMap(listCopyrights).join('\n'),
    terms: texts.map(extractTerms).join('\n\n'),
  };
}

/** Terms that differ only in case, spacing or punctuation have the same key. */
function getTermsKey(terms) {
  return terms.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** For a package without a licence file: the usual terms under its `license`. */
function findUsualTerms(packages, {name, license}) {
  const candidates = packages
    .filter(other => other.license === license && other.terms)
    .map(({terms}) => terms);
  if (candidates.length === 0) {
    throw new Error(`No text for package name=${name}, license=${license}`);
  }
  const countUses = terms => candidates.filter(other => other === terms).length;
  return [...candidates].sort(
    (left, right) => countUses(right) - countUses(left),
  )[0];
}

/** Returns `{packages, texts}`. A package's `textIndex` points into `texts`. */
function createNotices(lockKeys) {
  const packagesById = new Map(
    lockKeys
      .map(readPackage)
      .map(item => [`${item.name} ${item.version}`, item]),
  );
  const packages = [...packagesById.keys()]
    .sort()
    .map(id => packagesById.get(id));
  const texts = [];

  function addText(terms) {
    const key = getTermsKey(terms);
    const index = texts.findIndex(text => getTermsKey(text) === key);
    return index >= 0 ? index : texts.push(terms) - 1;
  }

  return {
    packages: packages.map(({terms, ...notice}) => ({
      ...notice,
      textIndex: addText(terms || findUsualTerms(packages, notice)),
    })),
    texts,
  };
}

const outputFile = path.join(PROJECT_ROOT, OUTPUT_PATH);
const expectedText = `${JSON.stringify(createNotices(listShippedLockKeys()), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  fs.writeFileSync(outputFile, expectedText);
} else if (fs.readFileSync(outputFile, 'utf8') !== expectedText) {
  console.error(`${OUTPUT_PATH} is stale: run "npm run licenses".`);
  process.exitCode = 1;
}
