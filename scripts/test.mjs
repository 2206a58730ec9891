// Runs every check, even after one fails, and ends with one line that counts them all.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { text } from 'node:stream/consumers';

const JEST = {
  command: 'npx jest --json --outputFile .build/jest.json',
  report: '.build/jest.json',
  count: (report) => [report.numPassedTests, report.numFailedTests],
};

const BROWSER = {
  command: 'npx playwright test',
  report: '.build/playwright.json',
  count: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
};

const BESIDE_JEST = ['lint', 'typecheck', 'build:phones', 'build:web'];

let [passed, failed] = [0, 0];

async function runTests({ command, report, count }) {
  console.log(`\n▶ ${command}`);
  rmSync(report, { force: true });
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'close');
  const [good, bad] = existsSync(report) ? count(JSON.parse(readFileSync(report, 'utf8'))) : [0, 0];
  passed += good;
  // A run that fails with no failed test counts as one.
  failed += status === 0 ? bad : Math.max(bad, 1);
}

/** Each prints all at once as it ends, so that its lines do not mix with Jest's. */
async function runScripts(names) {
  for (const name of names) {
    const script = spawn(`npm run ${name} 2>&1`, { shell: true });
    const [output, [status]] = await Promise.all([text(script.stdout), once(script, 'close')]);
    console.log(`\n▶ npm run ${name}\n${output}`);
    if (status !== 0) failed += 1;
  }
}

mkdirSync('.build', { recursive: true });
await Promise.all([runTests(JEST), runScripts(BESIDE_JEST)]);
// The browser's clock is real, so its tests have the machine to themselves.
await runTests(BROWSER);

console.log(`\n${passed} passed, ${failed} failed`);
process.exit(failed === 0 ? 0 : 1);
