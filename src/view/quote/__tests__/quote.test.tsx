import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Dimensions, TextInput } from 'react-native';
import * as quote from '~/entity/quote/lib/priceQuote';
import { QUOTE_RATES } from '~/mocks/quoteRates';
import { snapshotAt } from '~/mocks/records';
import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { byId, launch, press, relaunch, returnAfter, search, toast, wait } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { stored } from '~/test-utils/disk';
import { holdArea, landOnKey, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { phone, spoken, WINDOW } from '~/test-utils/phone';

/** Opens it offline, from a converter that shows a price such as "200 GBP". */
async function openQuote(price, preferences = { quoteTarget: 'PHP' }, records = {}) {
  const [amountText, baseCode] = price.split(' ');
  const snapshot = snapshotAt(NOW, { rates: { ...QUOTE_RATES, MXN: undefined } });
  phone.isConnected = false;
  await launch({ snapshot, converter: { baseCode, amountText }, preferences, ...records });
  await press('open-quote');
}

async function pick(side, code) {
  await press(`quote-${side}-code`);
  await search(code);
  await press(`option-${code}`);
}

async function fill(field, keys) {
  await press(`quote-${field}`);
  await type(keys);
}

async function keep(rate, fee) {
  await fill('rate', rate);
  if (fee) await fill('fee', fee);
  await press('quote-keep');
}

function expectShown(texts) {
  for (const [id, text] of Object.entries(texts))
    expect(byId(`quote-${id}`)).toHaveTextContent(text);
}

function expectSides(paid, got) {
  for (const [side, text] of Object.entries({ pay: paid, get: got }))
    expect(byId(`quote-${side}`)).toHaveAccessibleName(new RegExp(`, ${text}`));
}

describe('the scenes', () => {
  testInBothLanguages('a card terminal that offers 5.11 for 200 GBP costs 57.76', async (say) => {
    await openQuote('200 GBP');
    await fill('rate', '5.11');
    expectShown({ 'pay-number': '1,022.00', cost: '57.76', percent: '5.65' });
    expect(spoken().at(-1)).toBe(
      say(
        'Their rate, 1 GBP = 5.11 QAR. You pay, 1,022.00 QAR. This quote costs you 57.76 QAR, 5.65%',
        'السعر المعروض، 1 GBP = 5.11 QAR. تدفع، 1,022.00 QAR. يكلّفك هذا العرض 57.76 QAR، 5.65%'
      )
    );
    expect(screen.UNSAFE_queryByType(TextInput)).toBeNull();
    expect(stored('converter')).toEqual({ baseCode: 'GBP', amountText: '200' });
  });

  test('a terminal that shows only its total gives the rate', async () => {
    await openQuote('200 GBP');
    await fill('pay', '1022');
    expect(byId('quote-rate')).toHaveAccessibleName('Their rate, 1 GBP = 5.11000 QAR, worked out');
    expectShown({ cost: '57.76' });
    await fill('rate', '<<<<2');
    expectShown({ 'rate-number': '1 GBP = 5.12 QAR', 'get-number': '199.61' });
  });

  test('50,000 pesos must arrive, at 17.05 and a fee of 15', async () => {
    await openQuote('50000 PHP');
    await fill('rate', '17.05');
    await fill('fee', '15');
    expectShown({ 'fee-number': '15 QAR', total: '2,947.56', cost: '35.56' });
  });

  test('250 dinars go to Indonesia at 0.0000174', async () => {
    await openQuote('250 KWD', { quoteSource: 'KWD', quoteTarget: 'IDR' });
    await fill('rate', '0.0000174');
    await fill('fee', '1.25');
    expectShown({ cost: '5.061', percent: '2.01', home: '59.67' });
  });

  test("a Kuwaiti board's 3.25 is read per 1,000 rupees, as is mid-market", async () => {
    await openQuote('100 KWD', { home: 'KWD', quoteTarget: 'INR' });
    await fill('rate', '3.25');
    expectShown({ 'rate-number': '1,000 INR = 3.25 KWD', 'get-number': '30,769.23' });
    expect(screen.getByText('1,000 INR = 3.21563 KWD')).toBeOnTheScreen();
  });

  test('dollars at 3.65 are read the right way round, and at the peg cost nothing', async () => {
    await openQuote('1000 QAR', {});
    await fill('rate', '3.65');
    expectShown({ 'rate-number': '1 USD = 3.65 QAR', cost: '2.75' });
    await type('<4');
    expectShown({ result: 'Same as mid-market' });
  });

  test('a Dubai terminal has two readings, and no verdict until one is tapped', async () => {
    await openQuote('500 AED');
    await fill('rate', '1.03');
    expectShown({ result: /Which of these/, 'pay-number': '…' });
    expect(spoken().at(-1)).toMatch(/show\? 1 QAR = 1.03 AED. 1 AED = 1.03 QAR$/);
    await press('reading-1-QAR');
    await press('reading-1-AED');
    expectShown({ 'pay-number': '515.00', cost: '19.42' });
    await press('quote-swap');
    expectShown({ 'rate-number': '1 AED = 1.03 QAR', 'get-number': '515.00' });
  });

  test('leftover pounds, entered as a purchase, are offered the swap', async () => {
    await openQuote('200 GBP');
    await fill('rate', '4.7');
    await fill('fee', '10');
    expectShown({ result: /^Better than mid-market by14.24 QAR.*Handing over GBP\? Swap sides$/ });
    expect(spoken().at(-1)).toMatch(/Total to pay 950.00 QAR. Handing over GBP\? Swap sides$/);
    await press('quote-swap-hint');
    expectSides('200 GBP', '940.00 QAR');
    expectShown({ 'fee-number': '0 GBP', cost: '5.03', home: '24.24' });
    expect(screen.queryByTestId('quote-swap-hint')).toBeNull();
    expect(spoken().at(-1)).toMatch(/costs you 5.03 GBP, 24.24 QAR, 2.51%$/);
  });

  test('leftover dirhams have their rate read afresh once the sides are swapped', async () => {
    await openQuote('500 AED');
    await fill('rate', '0.96');
    await press('quote-swap');
    expectShown({ 'rate-number': '1 AED = 0.96 QAR', 'get-number': '480.00', home: '15.58' });
  });
});

describe('opening', () => {
  test.each([
    ['100 QAR', {}, '100 QAR', '… USD'],
    ['100 QAR', { quoteTarget: 'QAR' }, '100 QAR', '… USD'],
    ['100 QAR', { quoteTarget: 'INR' }, '100 QAR', '… INR'],
    ['100 AED', { quoteTarget: 'INR' }, '… QAR', '100 AED'],
    ['100 AED', { quoteSource: 'AED', quoteTarget: 'INR' }, '100 AED', '… INR'],
    ['100 GBP', { quoteSource: 'GBP', home: 'OMR' }, '… OMR', '100 GBP'],
  ])('on %s with %j, it pays %s and gets %s', async (price, preferences, paid, got) => {
    await openQuote(price, preferences);
    expectSides(paid, got);
  });

  test('the first keys replace the amount', async () => {
    await openQuote('100 QAR');
    await type('1500');
    expectShown({ 'pay-number': '1,500', 'rate-number': '1 QAR = … PHP' });
  });

  test('the last pair is remembered, but not one that was only glanced at', async () => {
    await openQuote('100 AED');
    await press('back');
    expect(stored('preferences')).toEqual({ quoteTarget: 'PHP' });
    await press('open-quote');
    await pick('pay', 'AED');
    await pick('get', 'INR');
    await relaunch();
    await press('open-quote');
    expectSides('100 AED', '… INR');
  });

  test.each([1, 2])(
    "its button is in a 320-point window's header at scale %d",
    async (fontScale) => {
      Dimensions.set({ window: { ...WINDOW, width: 320, fontScale } });
      await launch();
      expect(byId('list')).not.toContainElement(byId('open-quote'));
    }
  );
});

describe('typing', () => {
  test('after a minute away, the next digit starts the field afresh', async () => {
    await openQuote('1000 QAR', {});
    await fill('rate', '3.65');
    await returnAfter(10 * MINUTE);
    await type('3.67');
    expectShown({ 'rate-number': '1 USD = 3.67 QAR' });
  });

  test('a typed rate stands, and the amount typed last is given', async () => {
    await openQuote('100 QAR');
    await fill('get', '50000');
    expectShown({ result: /give no likely one/ });
    await fill('rate', '17.05');
    expect(byId('quote-pay')).toHaveAccessibleName('You pay, 2,932.56 QAR, worked out');
    await fill('pay', '1000');
    expectShown({ 'get-number': '17,050.00' });
    await fill('rate', 'C');
    expectSides('1,000 QAR', '… PHP');
  });

  test('the warning waits for a pause, so first digits do not raise it', async () => {
    await openQuote('1000 QAR');
    await fill('rate', '1');
    expectShown({ result: /Type their rate/ });
    await type('8.5');
    expect(spoken().join()).not.toContain('Check');
    await wait(SECOND);
    expectShown({
      'get-number': '18,500.00',
      result: /^Check the currencies and the rate7.74% from mid-market, in your favour.Handing/,
    });
    expect(spoken().at(-1)).toMatch(/Check the currencies and the rate. 7.74%/);
  });

  test.each([
    ['0.1234567890123', 'A rate takes up to 12 decimals'],
    ['1234567890123', 'A rate takes up to 12 digits'],
    ['1.2.', 'The rate already has a decimal sign'],
  ])('the rate %s is refused with "%s"', async (keys, message) => {
    await openQuote('1000 QAR');
    await fill('rate', keys);
    expect(toast()).toHaveTextContent(new RegExp(message));
  });

  test('a key prices the form once', async () => {
    await openQuote('1000 QAR');
    await fill('rate', '17.0');
    const pricing = jest.spyOn(quote, 'priceQuote');
    await type('5');
    expect(pricing).toHaveBeenCalledTimes(1);
    pricing.mockRestore();
  });

  test('holding an amount copies it', async () => {
    await openQuote('50000 PHP');
    await fill('rate', '17.05');
    await fill('fee', '15');
    for (const id of ['quote-pay', 'quote-total', 'quote-cost']) await holdArea(id);
    await wait();
    expect(setStringAsync.mock.calls.flat()).toEqual(['2932.56', '2947.56', '35.56']);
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
});

describe('a new currency', () => {
  test("clears the rate, and rounds the side's numbers to its decimals", async () => {
    await openQuote('100.55 QAR');
    await fill('rate', '17');
    await pick('pay', 'JPY');
    expectShown({ 'pay-number': '101', 'rate-number': '1 PHP = … JPY' });
    await press('quote-fee');
    expect(byId('key-decimal')).toBeDisabled();
  });

  test('without a rate is named', async () => {
    await openQuote('100 QAR');
    await pick('get', 'MXN');
    expectShown({ result: /There is no rate for MXN/ });
  });

  test("is picked from the user's own first", async () => {
    await openQuote('100 TRY', {}, { list: ['TRY', 'INR'] });
    await press('quote-get-code');
    const options = screen.getAllByTestId(/^option-/).map(({ props }) => props.testID.slice(7));
    expect(options.slice(0, 4)).toEqual(['QAR', 'TRY', 'INR', 'BHD']);
  });
});

describe('kept offers', () => {
  const lines = () => screen.queryAllByTestId(/^offer-/);
  const expectLines = (...texts) => {
    expect(lines()).toHaveLength(texts.length);
    texts.forEach((text, index) =>
      expect(lines()[index]).toHaveTextContent(new RegExp(`^${text}`))
    );
  };

  test('two houses both show, priced on the present amount, with the cheaper marked', async () => {
    await openQuote('50000 PHP');
    await keep('17.05', '15');
    expectShown({ 'rate-number': '1 QAR = … PHP', 'fee-number': '0 QAR' });
    expect(screen.queryByTestId('cheapest')).toBeNull();
    await keep('17.12', '20');
    expectLines('17.05 · fee 1535.56 QAR · 1.21%', '17.12 · fee 20Cheapest28.57 QAR · 0.97%');
    await fill('get', '5000');
    expectLines('17.05 · fee 15Cheapest17.06', '17.12 · fee 2020.86');
    await fill('rate', '16.9');
    expect(byId('quote-result')).toContainElement(byId('cheapest'));
    expect(spoken().at(-1)).toMatch(/Cheapest$/);
  });

  test.each([
    [
      'is not marked beside likely ones',
      ['17', '17.1'],
      ['17 ·', '17.1 · no feeCheapest', '18.5 · no fee7'],
    ],
    ['is where no rate is likely', ['18'], ['18 · no fee4', '18.5 · no feeCheapest']],
  ])('a rate too good to be likely %s', async (_, others, expected) => {
    await openQuote('1000 QAR');
    for (const rate of [...others, '18.5']) await keep(rate, '0');
    expectLines(...expected);
  });

  test('boards that quote different ways round are told apart', async () => {
    await openQuote('1000 QAR');
    await keep('17');
    await keep('58.5');
    expectLines('1 QAR = 17 PHP ·', '1,000 PHP = 58.5 QAR ·');
    expect(spoken().at(-1)).toMatch(/Offers kept: 2. Type the next rate to compare.$/);
  });

  test('a fourth replaces the dearest, and one can be removed', async () => {
    await openQuote('1000 QAR');
    for (const rate of ['17', '16.5', '17.1', '16']) await keep(rate);
    expectLines('17 ·', '17.1 ·', '16 ·');
    await press('remove-offer-2');
    expect(stored('offers').map(({ rate }) => rate)).toEqual(['17', '16']);
  });

  test('an unlikely one can be kept, and gets no verdict', async () => {
    await openQuote('1000 QAR');
    await fill('rate', '18.5');
    await wait(SECOND);
    await press('quote-keep');
    expectLines('18.5 · no fee7.74% from mid-market');
  });

  test('they outlast a relaunch, and show for their pair for 24 hours', async () => {
    await openQuote('1000 QAR');
    await keep('17.05');
    await relaunch();
    await press('open-quote');
    await press('quote-swap');
    expectLines();
    await press('quote-swap');
    await returnAfter(DAY - MINUTE);
    expectLines('17.05');
    await returnAfter(MINUTE);
    expectLines();
  });

  test('a damaged one is dropped alone', async () => {
    const reading = { unit: 'QAR', per: 1 };
    const good = { payCode: 'QAR', getCode: 'PHP', rate: '17', reading, fee: '', keptAt: NOW };
    await openQuote('1000 QAR', undefined, { offers: [{ ...good, rate: '1e9' }, null, good] });
    expectLines('17 · no fee9.92 QAR');
  });
});

test('old rates carry their date and the warning', async () => {
  await openQuote('100 QAR', {}, { snapshot: snapshotAt(NOW - 30 * HOUR) });
  expect(byId('stale-warning')).toHaveTextContent('Rates may be out of date');
  expectShown({ date: '5 Jan 2027' });
});
