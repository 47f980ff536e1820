import {run} from './run.js';

const checks = process.argv.slice(2);
if (checks.some(check => !/^\d+$/.test(check))) {
  console.error(
    'Give the numbers of the checks, such as: npm run acceptance -- 2 3',
  );
  process.exit(2);
}

run(
  'playwright',
  [
    'test',
    '--config=e2e',
    '--reporter=dot,./e2e/support/acceptanceReporter.ts',
    `--grep=check (${checks.join('|') || '\\d+'}):`,
  ],
  {ACCEPTANCE_CHECKS: checks.join(' ')},
);
