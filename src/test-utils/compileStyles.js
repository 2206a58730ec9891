// Jest's global setup: compiles the class names to each phone's styles, as Metro does for a build.
const { execFile } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { promisify } = require('node:util');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const { input, inlineRem } = require('../../scripts/nativewindOptions');

async function compile(platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', input],
    { env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' } }
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem });
  writeFileSync(`.build/styles.${platform}.json`, JSON.stringify(styles));
}

module.exports = async () => {
  mkdirSync('.build', { recursive: true });
  await Promise.all(['ios', 'android'].map(compile));
};
