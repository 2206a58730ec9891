import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';
import { DAY, MINUTE, SECOND } from '~/shared/consts/time';
import { byId, cellOf, launch, press, returnAfter, search, toast, wait } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';
import { hold, landOn, landOnKey, PAUSE, tapAt, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { spoken } from '~/test-utils/phone';
import { TOPS } from '~/test-utils/places';
import {
  backToChoices,
  expectShown,
  fill,
  openChoices,
  pick,
  startQuote,
} from '~/test-utils/quotes';
import { viewsHolding } from '~/test-utils/tree';
import { OffersPage } from '..';

const activeField = () => screen.queryByLabelText(/being typed$/)?.props.testID.slice(6) ?? 'none';

const firstOptions = (count) =>
  screen
    .getAllByTestId(/^option-/)
    .sort((one, other) => cellOf(one).top - cellOf(other).top)
    .slice(0, count)
    .map(({ props }) => props.testID.slice(7))
    .join(' ');

describe('the four choices', () => {
  testInBothLanguages('sending 1,000 riyals at 17.05 with a fee of 15', async (say) => {
    await openChoices();
    await startQuote('send PHP', '1Z>17.05>15');
    expectShown({ 'get-number': '17,050.00', paid: '1,015.00', cost: '22.01', percent: '2.17' });
    expectShown({ pay: say('You pay, before the fee1,000', 'تدفع قبل الرسوم1,000') });
    expect(spoken().at(-1)).toBe(
      say(
        'Fee, 15 QAR. Against the market rate you lose 22.01 QAR, 2.17%. In all you pay 1,015.00 QAR and get 17,050.00 PHP',
        'الرسوم، 15 QAR. مقارنةً بسعر السوق تخسر 22.01 QAR، 2.17%. تدفع إجمالًا 1,015.00 QAR وتستلم 17,050.00 PHP'
      )
    );
    expect(stored('converter')).toEqual({ baseCode: 'QAR', amountText: '100' });
    expect(screen.UNSAFE_getByType(OffersPage).findAllByType(TextInput)).toEqual([]);
  });

  test('exactly 50,000 pesos for 2,950 riyals', async () => {
    await openChoices();
    await startQuote('exact PHP', '50Z');
    await fill('pay', '2950');
    expectShown({ 'rate-number': '1 QAR = 16.9492 PHP', cost: '38.00', percent: '1.29' });
    expect(byId('quote-rate')).toHaveAccessibleName(/worked out$/);
  });

  test.each([
    ['100 OMR', '>9.15', { 'rate-number': '1 OMR = 9.15 QAR', cost: '31.68' }],
    ['200 GBP', '>4.70', { 'get-number': '940.00', cost: '24.24' }],
    ['200 GBP', '>4.70>15', { get: 'You get, before the fee940.00', got: '925.00', cost: '39.24' }],
  ])('selling %s at %s', async (price, keys, shown) => {
    await openChoices(price);
    await startQuote(`sell ${price.slice(-3)} QAR`, keys);
    expectShown(shown);
  });

  test("a sale abroad loses in both currencies, and the market is read the board's way", async () => {
    await openChoices();
    await startQuote('sell KWD INR', '100>3.25');
    expectShown({
      'fee-number': '… KWD',
      cost: '12.47',
      'cost-paid': '1.058',
      market: 'Market rate of 6 Jan 2027:1,000 INR = 3.21563 KWD',
    });
  });

  testInBothLanguages('a terminal that offers 1,022 riyals for 200 pounds', async (say) => {
    await openChoices('200 GBP');
    await startQuote('card GBP', '>1022');
    expectShown({
      'rate-number': '1 GBP = 5.11 QAR',
      cost: '57.76',
      result: say(
        /^Choose GBP, unless your card adds more than 5.99%/,
        /^اختر الدفع بعملة GBP.*5.99%/
      ),
    });
    expect(screen.queryAllByTestId(/^quote-(fee|percent|another)$/)).toEqual([]);
  });
});

describe('the picker', () => {
  test('asks for the currency, and lists the base, the last one and the list first', async () => {
    await openChoices('200 GBP');
    await startQuote('send PHP');
    await backToChoices();
    await returnAfter(30 * DAY);
    await press('quote-card');
    expect(screen.getByText('Which currency is the bill in?')).toBeOnTheScreen();
    expect(firstOptions(4)).toBe('GBP PHP USD INR');
  });

  test('asks a sale twice, leads with home, and bars the other side', async () => {
    await openChoices('200 GBP');
    await startQuote('sell GBP');
    expect(screen.getByText('Which currency do you get?')).toBeOnTheScreen();
    expect(firstOptions(3)).toBe('QAR USD INR');
    await search('GBP');
    expect(byId('option-GBP')).toBeDisabled();
    expect(byId('option-GBP')).toHaveAccessibleName(/The other side of this quote$/);
  });

  test.each([
    ["the screen's", () => press('back')],
    ["the system's", () => act(async () => router.back())],
  ])('%s Back returns to the screen before, where a pick starts a new quote', async (_, back) => {
    await openChoices();
    await startQuote('sell KWD QAR', '100.555>11');
    await back();
    expect(screen.getByText('Which currency do you get?')).toBeOnTheScreen();
    await back();
    expect(screen.getByText('Which currency do you sell?')).toBeOnTheScreen();
    await pick('JPY');
    await pick('QAR');
    expectShown({ 'pay-number': '…', 'rate-number': '…' });
    expect(stored('offers')).toMatchObject([{ payCode: 'KWD', amount: '100.555' }]);
    expect(screen.queryByRole('button', { name: /Which currency/ })).toBeNull();
  });

  test('a pick puts the keyboard away, since its picker stays open under the quote', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await openChoices();
    await startQuote('send PHP');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('at home in dirhams, those are paid and barred, and lead what a sale gets', async () => {
    await openChoices('200 GBP', { preferences: { home: 'AED' } });
    await startQuote('send');
    await search('AED');
    expect(byId('option-AED')).toBeDisabled();
    await pick('QAR');
    await type('100>.98');
    expect(stored('offers')).toMatchObject([{ payCode: 'AED', getCode: 'QAR', feeCode: 'AED' }]);
    await backToChoices();
    await startQuote('sell GBP');
    expect(firstOptions(2)).toBe('AED QAR');
  });

  test.each([
    ['1000 QAR', 'send INR', 'pay', '…'],
    ['200 GBP', 'send GBP', 'pay', '…'],
    ['200 GBP', 'exact GBP', 'get', '200'],
    ['200 GBP', 'exact USD', 'get', '…'],
    ['200 GBP', 'sell USD GBP', 'pay', '…'],
  ])('from %s, "%s" starts with %s at %s', async (price, words, field, amount) => {
    await openChoices(price);
    await startQuote(words);
    expect(activeField()).toBe(field);
    expectShown({ [`${field}-number`]: amount });
  });

  test.each([
    '/quote',
    '/quote/offers',
    '/quote/sale?sold=XXX',
    '/quote/currency?purpose=constructor',
  ])('a link to %s opens the choices', async (link) => {
    await launch({}, link);
    expect(byId('quote-send')).toBeOnTheScreen();
  });

  test('a currency without a rate is named', async () => {
    await openChoices();
    await startQuote('send MXN', '100>5');
    expectShown({ result: 'There is no rate for MXN' });
  });
});

describe('typing', () => {
  test.each([
    ['send PHP', ['1>', '17>', '>'], 'rate fee none'],
    ['card GBP', ['200>', '1022>'], 'pay none'],
    ['card GBP', ['200>', '>', '5.11>'], 'pay rate none'],
  ])('in "%s", Next after %j goes to %s', async (words, steps, expected) => {
    await openChoices();
    await startQuote(words);
    const visited = [];
    for (const keys of steps) {
      await type(keys.slice(0, -1));
      expect(byId('key-next')).toHaveTextContent(keys === steps.at(-1) ? 'Done' : 'Next');
      await type('>');
      visited.push(activeField());
    }
    expect([visited.join(' '), screen.queryByTestId('keypad')]).toEqual([expected, null]);
    await fill('rate', '');
    expect(byId('keypad')).toBeOnTheScreen();
  });

  test('a prompt speaks of the field that is being typed, or names the one to tap', async () => {
    await openChoices('200 GBP');
    await startQuote('exact GBP');
    expectShown({ result: /^Type the amount that you need/ });
    await type('>');
    expectShown({ result: /^Type their rate/ });
    await fill('pay', '');
    expectShown({ result: 'Type what they ask you to pay, before any fee.' });
    await type('>');
    expectShown({ result: 'Tap “Their rate” to fill it in.' });
  });

  test.each([
    ['send PHP', 'pay', 'Type what you will hand over, before any fee, then tap Next.', 'give.'],
    [
      'sell TRY GEL',
      'pay',
      'Type how much you are selling, before any fee, then tap Next.',
      'give.',
    ],
    [
      'sell GBP QAR',
      'get',
      'Type how much you are selling, then tap Next.',
      'give, before any fee.',
    ],
  ])(
    'in "%s", the words of the %s side say that a fee is to come',
    async (words, side, ...prompts) => {
      await openChoices();
      await startQuote(words);
      expectShown({ result: prompts[0] });
      expect(screen.getAllByText(/before the fee$/)).toHaveLength(1);
      expectShown({ [side]: /before the fee/ });
      await type('100');
      await fill('get', '');
      expectShown({ result: `Type what they would ${prompts[1]}` });
    }
  );

  testInBothLanguages('a double tap on Next is one Next, and leaves the fee unknown', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>17.05>');
    await wait(150);
    await (await landOnKey('key-next', 0.1)).release();
    expect(stored('offers')[0].offers[0].fee).toBe('');
    await type('15');
    expectShown({ paid: '1,015.00' });
  });

  test('so are two thumbs on Next, while a digit that lands under one goes into the next field', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z');
    for (const thumb of [await landOnKey('key-next'), await landOnKey('key-4')])
      await thumb.release();
    for (const thumb of [await landOnKey('key-next'), await landOnKey('key-next')])
      await thumb.release();
    await wait();
    expect([stored('offers')[0].offers[0].rate, activeField()]).toEqual(['4', 'fee']);
  });

  test('a double tap on a field types nothing on the keypad that it brings back', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>17>>');
    await wait(PAUSE);
    await tapAt('quote-fee', { x: 150, y: TOPS.keys + 30 });
    await type('2');
    expectShown({ 'fee-number': '0 QAR' });
  });

  test.each([
    ['send PHP', '1Z>17.1703>>', /^Same as the market rate/],
    ['card GBP', '2Z>>4.8213>', /^Paying in GBP is usually cheaperSame as the market rate/],
  ])(
    'in "%s", the market rate that the screen shows is no gain and no loss',
    async (words, keys, result) => {
      await openChoices();
      await startQuote(words, keys);
      expectShown({ result });
    }
  );

  test("the user's own amount never changes, and the offer is what was typed last", async () => {
    await openChoices('200 GBP');
    await startQuote('card GBP', '>1022');
    await fill('rate', '5.1');
    expectShown({ 'get-number': '200', 'pay-number': '1,020.00' });
    await fill('pay', '<<<<5');
    expectShown({ 'get-number': '200', 'rate-number': '1 GBP = 5.125 QAR' });
    await fill('rate', '5C');
    expectShown({ 'pay-number': '…' });
  });

  testInBothLanguages(
    "the keypad stays on the user's own amount until that is above zero",
    async () => {
      await openChoices();
      await startQuote('exact PHP', '0>');
      for (const id of ['quote-pay', 'quote-rate', 'quote-fee', 'key-next'])
        expect(byId(id)).toBeDisabled();
      await fill('pay', '2950');
      expectShown({ 'get-number': '2,950', 'pay-number': '…' });
      expect(byId('key-next')).toBeEnabled();
      await type('C');
      await press('quote-rate');
      await type('45Z');
      expectShown({ 'get-number': '45,000', 'rate-number': '…' });
    }
  );

  test('their amount counts only for its own sum', async () => {
    await openChoices();
    await startQuote('exact PHP', '50Z');
    await fill('pay', '2950');
    expectShown({ cost: '38.00' });
    await fill('get', '51Z');
    await fill('get', '50Z');
    expectShown({ cost: '38.00' });
    await fill('get', 'C51Z>');
    expectShown({
      'pay-number': '…',
      result: /^Their amount was for 50,000 PHP. Type what they ask/,
    });
    await type('3Z');
    expectShown({ cost: '29.76' });
  });

  test('of two near readings it asks which is meant, and again for a new rate', async () => {
    await openChoices();
    await startQuote('send BDT', '1Z>34.9');
    expect(spoken().at(-1)).toBe(
      'Their rate, 34.9. Which of these do they mean? 1,000 BDT = 34.9 QAR, get 28,653.30 BDT. 1 QAR = 34.9 BDT, get 34,900.00 BDT'
    );
    expect(byId('reading-1000-BDT')).toHaveTextContent(/get 28,653.30 BDT$/);
    await press('reading-1000-BDT');
    expectShown({ cost: '153.43' });
    await type('34.8');
    expectShown({ result: 'Which of these do they mean?' });
  });

  test.each([
    [
      'send PHP',
      '1Z>17.25',
      /^If you pay QAR, this rate is 0.46% better than the market rate of 6 Jan 2027[^\d]*In all/,
    ],
    ['sell TRY GEL', '3Z>.039', /^Check the currencies and the numbers.*59.06 QAR795.00 TRY26.50%/],
    ['send PHP', '1>170', /^Check the currencies and the numbers/],
    ['card GBP', '200>1500', /^Check the currencies and the numbersAgainst/],
    ['card GBP', '200>5.11', /^Check the currencies and the numbersIn all/],
    ['card GBP', '200>950', /^Paying in GBP is usually cheaperIf you pay QAR/],
  ])('in "%s", the note on %s waits for a pause', async (words, keys, note) => {
    await openChoices();
    await startQuote(words, keys);
    await wait(SECOND / 2);
    expectShown({ result: /^(Type|Tap)/ });
    await wait(SECOND / 2);
    expectShown({ result: note });
  });

  test('a note does not wait once the typing has moved on to the fee', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>17.25>15');
    expectShown({ result: /0.46%.*With the fee you still lose10.36 QAR/ });
    await type('C4.64');
    expectShown({ result: /may have moved.In all/ });
  });

  test('nor once Done is tapped, whose answer no change of focus can cut short', async () => {
    await openChoices();
    await startQuote('card GBP', '200>1500>');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Check the currencies/),
      { priority: 'high' }
    );
  });

  test("a card's charge for another bill is as good as none, so Next goes on to the rate", async () => {
    await openChoices();
    await startQuote('card GBP', '200>1022');
    await fill('get', '210>');
    expect(byId('quote-pay')).toHaveAccessibleName('They would charge, empty, being typed');
    await type('>5.11');
    expectShown({ paid: '1,073.10' });
  });

  test.each([
    ['quote-fee', { 'rate-number': '1 QAR = 17.1 PHP', 'fee-number': '17 QAR' }],
    ['quote-another', { rate: 'Offer 2: their rate1 QAR = 17 PHP' }],
  ])('a key that lands during the tap on %s follows it', async (target, shown) => {
    await openChoices();
    await startQuote('send PHP', '1Z>17.1>5');
    await fill('rate', '');
    const thumb = await landOn(target);
    await type('1');
    await thumb.release();
    await type('7');
    expectShown(shown);
  });

  test("a tap on a field counts while the rate's last key is still down", async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>17.');
    const thumb = await landOnKey('key-1');
    await tapAt('quote-fee');
    await thumb.release();
    await type('15');
    expectShown({ 'rate-number': '1 QAR = 17.1 PHP', 'fee-number': '15 QAR' });
  });

  test.each([
    ['the system takes', (finger) => finger.cancel()],
    ['scrolls, though by less than a tap may slide', (finger) => finger.moveBy(0, 11)],
  ])('a touch that %s selects no field, adds no offer and copies nothing', async (_, take) => {
    await openChoices();
    await startQuote('send PHP', '1Z>17>5');
    for (const [target, rest] of [
      ['quote-rate', 0],
      ['quote-another', 0],
      ['quote-cost', 600],
    ]) {
      const finger = await landOn(target);
      await wait(rest);
      await take(finger);
      await finger.release();
      await wait();
    }
    expect([activeField(), stored('offers')[0].offers.length]).toEqual(['fee', 1]);
    expect(setStringAsync).not.toHaveBeenCalled();
  });

  test('a touch that stops the form coasting selects no field', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z');
    const form = viewsHolding(byId('quote-rate')).find(({ type }) => type === 'RCTScrollView');
    for (const y of [10, 20]) fireEvent.scroll(form, { nativeEvent: { contentOffset: { y } } });
    await tapAt('quote-rate');
    expect(activeField()).toBe('pay');
  });

  test('keys stop waiting once the touch on a field is a hold', async () => {
    await openChoices();
    await startQuote('send PHP', '1');
    await landOn('quote-rate');
    await type('2');
    await wait(SECOND);
    expectShown({ 'pay-number': '12' });
  });

  test('after a minute away, the next digit starts the field afresh', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>17');
    await returnAfter(MINUTE);
    await type('16');
    expectShown({ 'get-number': '16,000.00' });
  });

  test.each([
    ['1.', /JPY has no decimals$/],
    ['1>.1234567890123', /A rate takes up to 12 decimals$/],
    ['1>>1.255', /QAR has 2 decimals/],
  ])('%s meets its limit', async (keys, message) => {
    await openChoices();
    await startQuote('exact JPY', keys);
    expect(toast()).toHaveTextContent(message);
    await press('back');
    expect(toast()).toBeNull();
  });

  test("the system's swipe from a digit brings back the offer that it replaced", async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>17');
    await fill('get', '');
    const finger = await landOnKey('key-4');
    await finger.moveBy(80, 0);
    await finger.cancel();
    expect(stored('offers')[0].offers).toMatchObject([{ rate: '17', theirAmount: '' }]);
  });

  test('holding an amount copies it, and leaves the typing where it was', async () => {
    await openChoices();
    await startQuote('exact PHP', '50Z>17.05>15');
    for (const id of ['quote-pay', 'quote-paid', 'quote-cost', 'quote-got']) await hold(id);
    expect(setStringAsync.mock.calls.flat()).toEqual(['2932.56', '2947.56', '35.56', '50000.00']);
    expect(toast()).toHaveTextContent(/Copied 50000.00 PHP$/);
    expect(activeField()).toBe('fee');
    for (const actionName of ['copyPaid', 'copyLoss', 'copyGot'])
      fireEvent(byId('quote-result'), 'accessibilityAction', { nativeEvent: { actionName } });
    await wait();
    expect(setStringAsync.mock.calls.flat().slice(4)).toEqual(['2947.56', '35.56', '50000.00']);
  });

  test('a copy is a pause, for the field and for the converter', async () => {
    await openChoices();
    await press('back');
    await type('120');
    await press('open-quote');
    await startQuote('send PHP', '1Z>17>15');
    await hold('quote-cost');
    await type('2');
    expectShown({ 'fee-number': '2 QAR' });
    await backToChoices();
    await press('back');
    await type('85');
    expect(byId('base-amount')).toHaveTextContent('85');
  });

  test.each([
    ['Next', () => type('>')],
    ['a tap on another field', () => tapAt('quote-rate')],
  ])("%s ends a key's message, whose advice is for the field that is left", async (_, leave) => {
    await openChoices();
    await startQuote('send PHP', '1000.505');
    expect(toast()).toHaveTextContent(/Tap C/);
    await leave();
    expect(activeField()).toBe('rate');
    expect(toast()).toBeNull();
  });

  test('a finger left on Clear as the quote closes clears nothing in the converter', async () => {
    await openChoices('200 GBP');
    await startQuote('send PHP');
    await (await landOnKey('key-clear')).vanish();
    await backToChoices();
    await press('back');
    await type('+');
    expect(byId('base-amount')).toHaveTextContent('200');
  });
});

test('old rates carry their date and the warning', async () => {
  await openChoices('100 QAR', { snapshot: null });
  await startQuote('send PHP');
  expect(byId('stale-warning')).toHaveTextContent('Rates may be out of date');
  expectShown({ market: /^Market rate of \d+ \w+ 2026/ });
});
