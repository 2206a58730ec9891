import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Only Linux is asked for a font, and these programs are shell scripts.
const testOnLinux = process.platform === 'linux' ? test : test.skip;

const BROWSER = '/bin/ln -s /bin/true "$PATH/chromium"';
const FONT = 'echo Noto > "$PATH/fonts"';

/** Runs the script on a machine that has only these programs, and gives what they were asked. */
function getBrowser(programs, setUp = '') {
  const folder = mkdtempSync(path.join(tmpdir(), 'machine-'));
  const bin = path.join(folder, 'bin');
  mkdirSync(bin);
  symlinkSync('/usr/bin/env', path.join(bin, 'env'));
  const all = { 'fc-list': '/bin/cat "$PATH/fonts"', sudo: 'shift; "$@"', ...programs };
  for (const [name, body] of Object.entries(all)) {
    const noting = name in programs ? `echo ${name} "$@" >> "$PATH/asked"` : '';
    writeFileSync(path.join(bin, name), `#!/bin/sh\n${noting}\n${body}`, { mode: 0o755 });
  }
  const env = { PATH: bin, PLAYWRIGHT_BROWSERS_PATH: folder };
  spawnSync('/bin/sh', ['-c', `: > "$PATH/asked"; ${setUp}`], { env });
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/getBrowser.ts'],
    { env, encoding: 'utf8' }
  );
  const installs = readFileSync(path.join(bin, 'asked'), 'utf8').match(/^.* install .*$/gm) ?? [];
  rmSync(folder, { recursive: true });
  return { status, said: stdout + stderr, installs };
}

const aptThatInstalls = (what) => `if [ "$2" = install ]; then ${what}; fi`;

testOnLinux('with a browser and a font, it says and installs nothing', () => {
  const outcome = getBrowser({ 'apt-get': '', npx: '' }, `${BROWSER}; ${FONT}`);
  expect(outcome).toEqual({ status: 0, said: '', installs: [] });
});

testOnLinux("it says what is lacking, and takes Debian's packages first", () => {
  expect(getBrowser({ 'apt-get': aptThatInstalls(`${BROWSER}; ${FONT}`), npx: '' })).toEqual({
    status: 0,
    said: expect.stringContaining('need Chromium and an emoji font'),
    installs: ['apt-get -qq install -y chromium fontconfig fonts-noto-color-emoji'],
  });
});

testOnLinux("without them it takes Playwright's download", () => {
  expect(getBrowser({ npx: BROWSER }, FONT)).toMatchObject({
    status: 0,
    installs: ['npx playwright install chromium --no-shell'],
  });
});

testOnLinux('with neither, it fails and names the command to run', () => {
  expect(getBrowser({ npx: 'exit 1' }, FONT)).toMatchObject({
    status: 1,
    said: expect.stringContaining('sudo apt-get install chromium\n'),
  });
});
