import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

// Tests build dates in the same time zone as the browser.
process.env.TZ = 'UTC';

// The address bar's popups cost a CPU second for each page, even headless. The list replaces
// Playwright's own, so it repeats the features that affect tests or use the network.
const DISABLED_CHROMIUM_FEATURES = [
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding',
  'AimEnabled,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
].join(',');

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
}

export default defineConfig({
  globalSetup: './e2e/harness/globalSetup.ts',
  tsconfig: './e2e/tsconfig.json',
  outputDir: 'output/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--font-render-hinting=none',
        '--use-fake-device-for-media-stream',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES}`,
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'dev/scripts/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
