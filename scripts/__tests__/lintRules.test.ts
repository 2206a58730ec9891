import { spawnSync } from 'node:child_process';

/** The lines of a made-up file that the linter refuses under any of the rules. */
function refusedLines(file, lines, rules) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'],
    { input: lines.join('\n'), encoding: 'utf8' }
  );
  const refusals = JSON.parse(stdout)[0].messages.filter(({ ruleId }) => rules.includes(ruleId));
  return lines.filter((_, index) => refusals.some(({ line }) => line === index + 1));
}

test('the linter refuses imports upward, sideways and around a door', () => {
  const allowed = ['~/entity/currency', '~/shared/lib/storage/records', './seed'];
  const refused = [
    '~/widget/board',
    '~/entity/converter',
    '../../preferences',
    '~/entity/currency/lib/convert',
    '~/mocks/answers',
  ];
  const importsOf = (paths) => paths.map((path) => `import '${path}';`);
  const lines = importsOf([...allowed, ...refused]);
  expect(
    refusedLines('src/entity/rates/model/example.ts', lines, ['import/no-restricted-paths'])
  ).toEqual(importsOf(refused));
});

test('the linter refuses words that come from no message table', () => {
  const allowed = [`<Text testID="words" className="px-4">{t('row.undo')}</Text>;`];
  const refused = [
    '<Text>Undo</Text>;',
    '<Text>{`${code} removed`}</Text>;',
    '<Button label="Reset" />;',
    "announce('Rates updated');",
    'showToast({ title: `Copied ${amount}` });',
  ];
  const rules = ['i18next/no-literal-string', 'no-restricted-syntax'];
  expect(
    refusedLines('src/view/converter/ui/Example.tsx', [...allowed, ...refused], rules)
  ).toEqual(refused);
});
