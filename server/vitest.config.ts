import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // These need an S3 server: `npm run test:s3`.
    exclude: ['test/s3/**'],
    globalSetup: ['test/support/globalSetup.ts'],
    env: {ORT_DISABLE_TELEMETRY: '1'},
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
  },
});
