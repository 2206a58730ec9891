import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions, TextInput } from 'react-native';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { HOUR } from '~/shared/consts/time';
import { byId, launch, press, relaunch, returnAfter, search, toast } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { store, stored } from '~/test-utils/disk';
import { landOnKey, tapRow, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { phone, spoken, WINDOW } from '~/test-utils/phone';

const rates = { ...STAND_IN_RATES, PHP: 62.5, MXN: undefined };

async function openQuote(records = {}) {
  phone.isConnected = false;
  await launch({ snapshot: snapshotAt(NOW, { rates }), ...records });
  await press('open-quote');
}

async function pickTarget(code) {
  await press('quote-target');
  await search(code);
  await press(`option-${code}`);
}

async function fill(field, keys) {
  await press(`quote-${field}`);
  await type(keys);
}

function expectSums(...sums) {
  ['arrives', 'market', 'cost', 'percent'].forEach((name, index) =>
    expect(byId(`quote-${name}`)).toHaveTextContent(sums[index])
  );
}

function expectNoResult(message) {
  expect(byId('quote-result')).toHaveTextContent(message);
  expect(screen.queryAllByTestId(/^quote-(arrives|market|cost|percent)$/)).toEqual([]);
}

testInBothLanguages(
  'offline, 1,000 riyals and a fee of 15 at 17.05 pesos cost 22.01, or 2.17%',
  async (say) => {
    await openQuote();
    await pickTarget('PHP');
    await fill('amount', '1000');
    await fill('fee', '15');
    await fill('rate', '17.05');
    expectSums('17,050.00', '17,427.88', '22.01', '2.17');
    expect(screen.getByText('1 QAR = 17.1703 PHP')).toBeOnTheScreen();
    expect(screen.getByText('1 PHP = 0.0582400 QAR')).toBeOnTheScreen();
    expect(spoken().at(-1)).toBe(
      say(
        '17.05. This quote costs you 22.01 QAR, 2.17%',
        '17.05. تكلفة هذا العرض عليك 22.01 QAR، 2.17%'
      )
    );
    expect(screen.UNSAFE_queryByType(TextInput)).toBeNull();
    expect([stored('converter'), stored('list')]).toEqual([undefined, undefined]);
  }
);

test('a rate typed the other way round is questioned, and a flip keeps its digits', async () => {
  await openQuote({ converter: { baseCode: 'QAR', amountText: '500' } });
  await type('3.65');
  expect(byId('quote-result')).toHaveTextContent(/Check its direction/);
  await press('quote-flip');
  expect(byId('quote-rate')).toHaveAccessibleName('Their rate, 1 USD = 3.65 QAR, being typed');
  expect(byId('quote-result')).not.toHaveTextContent(/Check its direction/);
  expectSums('136.99', '137.36', '1.36', '0.27');
});

test('after a flip, or on gaining the focus, the next digit starts a field afresh', async () => {
  await openQuote();
  await type('17.05');
  await press('quote-flip');
  await type('0.058');
  expect(byId('quote-rate')).toHaveTextContent(/= 0.058 QAR/);
  fireEvent(byId('quote-amount'), 'focus');
  await type('7');
  expect(byId('quote-amount')).toHaveTextContent(/Amount7 QAR/);
});

test("the picker bars the quote's own base, whatever the converter's has become", async () => {
  await openQuote();
  store({ converter: { baseCode: 'KWD', amountText: '1' } });
  await returnAfter(0);
  await press('quote-target');
  await search('QAR');
  expect(byId('option-QAR')).toBeDisabled();
});

test('a rate above mid-market is called better', async () => {
  await openQuote({
    converter: { baseCode: 'QAR', amountText: '1000' },
    preferences: { quoteTarget: 'PHP' },
  });
  await type('17.25');
  expect(byId('quote-result')).toHaveTextContent(/^Better than mid-market by4.64 QAR0.46%$/);
});

test('it says what is missing, and shows no result', async () => {
  await openQuote();
  expectNoResult('Type the rate that they offer.');
  await type('0.0');
  expectNoResult('Type a rate above zero.');
  await type('1');
  await fill('amount', 'C');
  expectNoResult('Type the amount that you hand over.');
  await pickTarget('MXN');
  expectNoResult('There is no rate for MXN');
});

test("the rate takes six decimals, and the amount the base's own", async () => {
  await openQuote({ converter: { baseCode: 'JPY', amountText: '900' } });
  await type('0.0231456');
  expect(byId('quote-rate')).toHaveTextContent(/1 JPY = 0.023145 QAR/);
  expect(toast()).toHaveTextContent(/A rate takes up to 6 decimals/);
  await press('quote-fee');
  expect(byId('key-decimal')).toBeDisabled();
});

test('another currency empties the rate and keeps the rest', async () => {
  await openQuote();
  await fill('fee', '15');
  await fill('rate', '0.27');
  await pickTarget('INR');
  expectNoResult('Type the rate that they offer.');
  expect(byId('quote-fee')).toHaveTextContent(/15 QAR/);
});

test('the last currency is remembered, and is never the base', async () => {
  await openQuote();
  await press('quote-target');
  await search('QAR');
  expect(byId('option-QAR')).toBeDisabled();
  await search('INR');
  await press('option-INR');
  await relaunch();
  await press('open-quote');
  expect(byId('quote-target')).toHaveTextContent(/INR/);
  await press('back');
  await tapRow('INR');
  await press('open-quote');
  expect(byId('quote-rate')).toHaveTextContent(/1 INR = … QAR/);
});

test('a finger left on Clear as the quote closes clears nothing in the converter', async () => {
  await launch();
  await type('12');
  await press('open-quote');
  await landOnKey('key-clear');
  await press('back');
  await type('3');
  expect(byId('base-amount')).toHaveTextContent('123');
});

test('old rates carry their date and the warning', async () => {
  await openQuote({ snapshot: snapshotAt(NOW - 30 * HOUR) });
  expect(byId('stale-warning')).toHaveTextContent('Rates may be out of date');
  expect(byId('rates-date')).toHaveTextContent('Mid-market rates of 5 Jan 2027');
});

test.each([
  [390, 2],
  [320, 1],
])('a window %d points wide has %d ways to open it', async (width, count) => {
  Dimensions.set({ window: { ...WINDOW, width } });
  await launch();
  expect(screen.getAllByRole('button', { name: 'Check a quote' })).toHaveLength(count);
});
