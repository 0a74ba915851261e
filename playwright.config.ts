import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/findChromiumPath';
import { getBasePort, getDevInstance, TEST_BASE_PORT } from './dev/instance';

const { host, ports } = getDevInstance(getBasePort(TEST_BASE_PORT));

export default defineConfig({
  outputDir: `test-results/${ports.metro}`,
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://${host}:${ports.metro}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    permissions: ['geolocation'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e' },
    { name: 'screenshots', testDir: '__tests__/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'soak', testDir: '__tests__/soak' },
    { name: 'bench', testDir: 'benchmarks/screens' },
  ],
  webServer: {
    command: 'node --import tsx dev/start.ts --test',
    env: { DAYROLL_PORT: String(ports.metro) },
    url: `http://${host}:${ports.readiness}`,
    // With DAYROLL_PORT set to a running instance, the tests use that.
    reuseExistingServer: process.env.DAYROLL_PORT !== undefined,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
  },
});
