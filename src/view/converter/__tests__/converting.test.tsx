import { Platform, StyleSheet } from 'react-native';
import { convert } from '~/entity/currency';
import { SEED } from '~/entity/rates/model/seed';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { MINUTE } from '~/shared/consts/time';
import { byId, isSpinning, launch, returnAfter, rows, STARTER_ROWS, toast } from '~/test-utils/app';
import { tapRow, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { NOW } from '~/test-utils/clock';
import { phone, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

testInBothLanguages(
  'check 1: a fresh install offline opens on QAR 100 and built-in rates, and its keys work',
  async (say) => {
    phone.isConnected = false;
    await launch({ snapshot: null });
    expect(byId('base-code')).toHaveTextContent('QAR');
    expect(byId('base-amount')).toHaveTextContent('100');
    expect(rows()).toBe(STARTER_ROWS);
    expect(byId('amount-EUR')).toHaveTextContent(convert('100', 'QAR', 'EUR', SEED.rates));
    expect(byId('freshness')).toHaveTextContent(
      say(/Built-in rates from \d+ \w+ 20\d\d/, /أسعار محفوظة مسبقًا، \d+ [ء-ي]+ 20\d\d/)
    );
    expect(isSpinning()).toBe(false);
    expect(standIn.calls).toBe(0);

    await type('364');
    expect(byId('amount-USD')).toHaveTextContent('100.00');
  }
);

testInBothLanguages(
  'check 2: the Kuwaiti dinar has three decimals, in its row and in its one label',
  async (say) => {
    await launch();
    expect(byId('amount-KWD')).toHaveTextContent('8.434');
    expect(byId('unit-KWD')).toHaveTextContent('1 QAR = 0.084 KWD');
    expect(byId('row-KWD')).toHaveAccessibleName(
      say(
        'Kuwaiti dinar, 8.434 dinars, 1 Qatari riyal equals 0.084',
        'دينار كويتي، 8.434 دينار كويتي، 1 ريال قطري يعادل 0.084'
      )
    );
  }
);

testInBothLanguages(
  'check 3: the yen has no decimals or decimal key, which works again after it',
  async () => {
    await launch();
    expect(byId('amount-JPY')).toHaveTextContent('4,326');
    await tapRow('JPY');
    expect(byId('key-decimal')).toBeDisabled();

    await tapRow('KWD');
    await type('.001');
    expect(byId('base-amount')).toHaveTextContent('0.001');
  }
);

testInBothLanguages('check 4: 10 QAR is 10.09 AED', async (say) => {
  await launch();
  await type('10');
  expect(byId('amount-AED')).toHaveTextContent('10.09');
  expect(byId('row-AED')).toHaveAccessibleName(say(/10\.09 dirhams/, /10\.09 درهم/));
  expect(spoken()).toEqual(say(['1 Qatari riyal', '10 riyals'], ['1 ريال قطري', '10 ريال قطري']));
});

testInBothLanguages(
  'check 5: a tapped row becomes the base, and the old base takes its slot',
  async () => {
    await launch();
    await tapRow('AED');
    expect(byId('base-code')).toHaveTextContent('AED');
    expect(byId('base-amount')).toHaveTextContent('100.89');
    expect(rows()).toBe(STARTER_ROWS.replace('AED', 'QAR'));
    expect(byId('amount-QAR')).toHaveTextContent('100.00');
    expect(byId('unit-SAR')).toHaveTextContent('1 AED = 1.02 SAR');
  }
);

testInBothLanguages('a currency without a rate says so and cannot be the base', async (say) => {
  await launch({ snapshot: snapshotAt(NOW, { rates: { ...STAND_IN_RATES, GBP: undefined } }) });
  expect(byId('amount-GBP')).toHaveTextContent('—');
  expect(byId('unit-GBP')).toHaveTextContent(say('Rate unavailable', 'السعر غير متوفر'));
  await tapRow('GBP');
  expect(toast()).toHaveTextContent(say(/There is no rate for GBP/, /جنيه إسترليني: لا يتوفر سعر/));
  expect(byId('base-code')).toHaveTextContent('QAR');
});

test('a refused key names the limit', async () => {
  await launch();
  await type('1.234');
  expect(byId('base-amount')).toHaveTextContent('1.23');
  expect(toast()).toHaveTextContent(/QAR has 2 decimals/);
});

test('the amount is selected after a minute away, but not after a glance elsewhere', async () => {
  await launch();
  await type('12');
  await returnAfter(MINUTE - 1000);
  await type('3');
  expect(byId('base-amount')).toHaveTextContent('123');
  await returnAfter(MINUTE);
  await type('4');
  expect(byId('base-amount')).toHaveTextContent('4');
});

test.each([
  ['ja-JP', '1,234,567.5', '.'],
  ['en-IN', '12,34,567.5', '.'],
  ['de-DE', '1.234.567,5', ','],
  ['ar-QA', '1,234,567.5', '.'],
])('a phone switched to %s types %s', async (languageTag, expected, sign) => {
  await launch();
  phone.languageTag = languageTag;
  await returnAfter(0);
  await type('1234567.5');
  expect(byId('base-amount')).toHaveTextContent(expected);
  expect(byId('key-decimal')).toHaveTextContent(sign);
});

test.each(['en_US', ''])('a phone whose language tag is "%s" opens', async (languageTag) => {
  phone.languageTag = languageTag;
  await launch({ converter: { baseCode: 'QAR', amountText: '2345.89' } });
  expect(byId('base-amount')).toHaveTextContent('2,345.89');
});

test.each([
  ['light', { ink: '#1B1B1D', accent: '#8A1538', key: '#FFFFFF' }],
  ['dark', { ink: '#F5F6F8', accent: '#7c1534', key: '#2C2C30' }],
])("in the %s theme the classes become the phone's styles", async (theme, { ink, accent, key }) => {
  await launch({ preferences: { theme } });
  await type('1');
  expect(byId('amount-AED')).toHaveStyle({ color: ink, fontFamily: 'IBMPlexSansArabic-SemiBold' });
  expect(byId('unit-AED')).toHaveStyle({ fontSize: 12, flexGrow: 1 });
  expect(byId('base-amount')).toHaveStyle({ fontSize: 36 });
  expect(byId('selection')).toHaveStyle({ backgroundColor: accent });
  expect(byId('key-5')).toHaveStyle({ backgroundColor: key, borderRadius: 12 });
  expect(byId('row-AED')).toHaveStyle({ marginStart: 16, paddingStart: 46, paddingEnd: 44 });
  expect(byId('handle-AED')).toHaveStyle({
    position: 'absolute',
    insetInlineEnd: 0,
    top: 0,
    bottom: 0,
  });
});

test('iOS, which does not centre text in a low line, draws a number lower and lays it out the same', async () => {
  await launch();
  const { transform, height, ...rest } = StyleSheet.flatten(byId('base-amount').props.style);
  expect([transform, height]).toEqual([
    Platform.OS === 'ios' ? [{ translateY: 5.5 }] : undefined,
    43,
  ]);
  // Yoga ignores a margin in a row that wraps, and a background would cover the home line.
  expect(Object.keys(rest).filter((name) => /^(margin|padding|background)/.test(name))).toEqual([]);
});
