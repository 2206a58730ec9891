// Gets what the browser tests need and this machine lacks, or stops and says how to get it.
import { spawnSync } from 'node:child_process';
import { locateChromium } from './findChromium';

const quietly = (command: string, ...values: string[]) =>
  spawnSync(command, values, { encoding: 'utf8' });

const run = (command: string) => spawnSync(command, { shell: true, stdio: 'inherit' });

function hasBrowser() {
  const browser = locateChromium();
  // On Linux one can be there and lack its libraries.
  return browser && (process.platform !== 'linux' || quietly(browser, '--version').status === 0);
}

/** A flag is a pair of letters such as this one. Other systems come with a font for them. */
const hasFlags = () => process.platform !== 'linux' || quietly('fc-list', ':charset=1f1f6').stdout;

const NEEDS = [
  { name: 'Chromium', isMet: hasBrowser, debian: 'chromium' },
  { name: 'an emoji font', isMet: hasFlags, debian: 'fontconfig fonts-noto-color-emoji' },
];

const unmet = () => NEEDS.filter(({ isMet }) => !isMet());
const names = () =>
  unmet()
    .map(({ name }) => name)
    .join(' and ');
const packages = () =>
  unmet()
    .map(({ debian }) => debian)
    .join(' ');

function installFromDebian() {
  const sudo = process.getuid?.() === 0 ? '' : 'sudo -n ';
  const apt = `${sudo}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  const mayInstall = spawnSync(`${apt} --version`, { shell: true }).status === 0;
  if (mayInstall) run(`${apt} update; ${apt} install -y ${packages()}`);
}

if (unmet().length > 0) {
  console.log(`The browser tests need ${names()}, which this machine lacks. Installing.`);
  installFromDebian();
  if (!hasBrowser()) run('npx playwright install chromium --no-shell');
}

if (unmet().length > 0) {
  console.error(`Could not get ${names()}. Run one of these, and then npm test again:`);
  console.error(`  sudo apt-get install ${packages()}`);
  console.error('  npx playwright install --with-deps chromium');
  console.error('Or set CHROMIUM_PATH to a Chrome or Chromium that you have.');
  process.exit(1);
}
