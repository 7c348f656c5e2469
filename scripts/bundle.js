// Builds the release Hermes bundles into dist/ and checks their size and content.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const licenses = require('../src/constants/licenses.json');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;

/** With source maps, as Gradle and, through ios/.xcode.env, Xcode build them. */
function exportBundles() {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  ];
  execFileSync(process.execPath, cliArguments, {stdio: 'inherit'});
}

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

/** Returns the bundle's size and its modules' paths, such as `/src/App.js`. */
function readBundle(platform) {
  const {fileMetadata} = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const file = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const modulePaths = readJson(`${file}.map`).sources;
  return {platform, byteCount: fs.statSync(file).size, modulePaths};
}

function listUnlicensedPackages(modulePaths) {
  const packageNames = modulePaths
    .map(
      modulePath => modulePath.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1],
    )
    .filter(Boolean);
  return [...new Set(packageNames)].filter(
    name => !licenses.packages.some(notice => notice.name === name),
  );
}

function findBundleErrors({platform, byteCount, modulePaths}) {
  const errors = [
    ...modulePaths
      .filter(modulePath => modulePath.startsWith('/dev/'))
      .map(modulePath => `contains the development module ${modulePath}`),
    ...listUnlicensedPackages(modulePaths).map(
      name => `contains ${name}, which licenses.json does not list`,
    ),
  ];
  if (byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return errors.map(error => `The ${platform} bundle ${error}.`);
}

process.chdir(path.join(__dirname, '..'));
exportBundles();

const bundles = PLATFORMS.map(readBundle);
for (const {platform, byteCount, modulePaths} of bundles) {
  console.info(
    `${platform}: ${byteCount} bytes, ${modulePaths.length} modules`,
  );
}
const errors = bundles.flatMap(findBundleErrors);
errors.forEach(message => console.error(message));
process.exitCode = errors.length > 0 ? 1 : 0;
