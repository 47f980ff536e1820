import {defineConfig} from 'vitest/config';

const onDatabase = (name: string, include: string[]) => ({
  extends: true as const,
  test: {name, include, env: {TEST_DATABASE: name}},
});

export default defineConfig({
  test: {
    globalSetup: 'server/test/support/globalSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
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
      onDatabase('embedded', ['server/test/{api,proof,embedded}/*.test.ts']),
      onDatabase('postgres', ['server/test/{api,proof,postgres}/*.test.ts']),
    ],
  },
});
