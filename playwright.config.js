const {defineConfig} = require('@playwright/test');
const fs = require('fs');
const os = require('os');
const path = require('path');

const PORT = Number(process.env.E2E_PORT ?? 8099);
// React's development build makes a long flow more than twice as slow. Uncaught
// errors fail a flow with either bundle, and React's warnings only with this one.
const IS_DEVELOPMENT_BUNDLE = process.env.E2E_BUNDLE === 'development';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

function createScreenshotProject(name, options) {
  return {
    name: `screenshots-${name}`,
    testDir: 'e2e/screenshots',
    use: options,
  };
}

module.exports = defineConfig({
  // The first tests also wait for Metro to build the bundle.
  timeout: 300000,
  expect: {timeout: 15000},
  fullyParallel: true,
  // A flow spends much of its time waiting for the simulated phone. '150%'
  // would also count the cores that this process may not use.
  workers: Math.ceil(os.availableParallelism() * 1.5),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20000,
    locale: 'zh-CN',
    // Wide enough for the control panel beside the phone.
    viewport: {width: 1160, height: 960},
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {
      name: 'flows',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      // Without a GPU, the pulsing ring of a batch keeps a core busy.
      use: {reducedMotion: 'reduce'},
    },
    createScreenshotProject('light', {}),
    createScreenshotProject('dark', {colorScheme: 'dark'}),
    createScreenshotProject('small', {screenSize: '320×568'}),
    createScreenshotProject('largeText', {textScale: 2}),
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT} ${IS_DEVELOPMENT_BUNDLE ? '' : '--no-dev'}`,
    // With CI set, Metro does not reload the page when a file changes.
    env: {BROWSER: 'none', CI: '1'},
    port: PORT,
    reuseExistingServer: Boolean(process.env.E2E_PORT),
    timeout: 120000,
  },
});
