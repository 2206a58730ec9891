// Runs every check, even after one fails, and ends with one line that counts them all.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

const STEPS = [
  { command: 'npm run lint' },
  { command: 'npm run typecheck' },
  {
    command: 'npx jest --json --outputFile .build/jest.json',
    report: '.build/jest.json',
    count: (report) => [report.numPassedTests, report.numFailedTests],
  },
  { command: 'npm run build:phones' },
  { command: 'npm run build:web' },
  {
    command: 'npx playwright test',
    report: '.build/playwright.json',
    count: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
  },
];

let [passed, failed] = [0, 0];
mkdirSync('.build', { recursive: true });

for (const { command, report, count } of STEPS) {
  console.log(`\n▶ ${command}`);
  if (report) rmSync(report, { force: true });
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  const [good, bad] =
    report && existsSync(report) ? count(JSON.parse(readFileSync(report, 'utf8'))) : [0, 0];
  passed += good;
  // A step that fails with no failed test, as the linter does, counts as one.
  failed += status === 0 ? bad : Math.max(bad, 1);
}

console.log(`\n${passed} passed, ${failed} failed`);
process.exit(failed === 0 ? 0 : 1);
