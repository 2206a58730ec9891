import { spawnSync } from 'node:child_process';

function refusedImports(file, imports) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'],
    { input: imports.map((path) => `import '${path}';`).join('\n'), encoding: 'utf8' }
  );
  const refusals = JSON.parse(stdout)[0].messages.filter(
    ({ ruleId }) => ruleId === 'import/no-restricted-paths'
  );
  return imports.filter((_, index) => refusals.some(({ line }) => line === index + 1));
}

test('the linter refuses imports upward, sideways and around a door', () => {
  const allowed = ['~/entity/currency', '~/shared/lib/storage', './seed'];
  const refused = [
    '~/widget/board',
    '~/entity/converter',
    '../../preferences',
    '~/entity/currency/lib/convert',
    '~/mocks/answers',
  ];
  expect(refusedImports('src/entity/rates/model/example.ts', [...allowed, ...refused])).toEqual(
    refused
  );
});
