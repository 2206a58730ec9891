// Jest's global setup: compiles the class names to phone styles, as Metro does for a build.
const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const { input, inlineRem } = require('../../scripts/nativewindOptions');

module.exports = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', input],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios', BROWSERSLIST: 'last 1 version' },
      stdio: 'pipe',
    }
  );
  mkdirSync('.build', { recursive: true });
  writeFileSync(
    '.build/phoneStyles.json',
    JSON.stringify(cssToReactNativeRuntime(css, { inlineRem }))
  );
};
