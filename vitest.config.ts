import {defineConfig} from 'vitest/config';

const onDatabase = (name: string, include: string[]) => ({
  extends: true as const,
  test: {name, include, env: {TEST_DATABASE: name}},
});

// Both databases run the same SQL through one driver, so the embedded one repeats only the
// upgrades, Search, the tests that touch every route and table, and those that differ on it.
const ON_BOTH = process.env.EVERYWHERE
  ? '*'
  : '{access,admins,erasure,limits,releases,search*,upgrade}';

export default defineConfig({
  test: {
    globalSetup: 'server/test/support/globalSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 30_000}},
    maxWorkers: 2,
    // One server for each worker, since starting a database takes seconds.
    isolate: false,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{contract,server}/src/**/*.test.ts'],
          testTimeout: 120_000,
        },
      },
      onDatabase('embedded', [
        `server/test/api/${ON_BOTH}.test.ts`,
        'server/test/{proof,embedded}/*.test.ts',
      ]),
      onDatabase('postgres', ['server/test/{api,proof,postgres}/*.test.ts']),
    ],
  },
});
