import { screen, within } from 'expo-router/testing-library';
import { DAY, HOUR, MINUTE } from '~/shared/consts/time';
import { byId, press, relaunch, returnAfter, toast, wait } from '~/test-utils/app';
import { NOW, shiftClock } from '~/test-utils/clock';
import { store, stored } from '~/test-utils/disk';
import { landOnKey, tapAt, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { phone, spoken } from '~/test-utils/phone';
import { TOPS } from '~/test-utils/places';
import { backToChoices, expectShown, fill, openChoices, startQuote } from '~/test-utils/quotes';

const lines = () => screen.queryAllByTestId(/^offer-\d/);
const numbers = (found = lines()) => found.map(({ props }) => Number(props.testID.slice(6)));
const cheapest = () => numbers(lines().filter((line) => within(line).queryByTestId('cheapest')));
const continueLines = () => screen.queryAllByTestId(/^continue-/);

async function another(keys) {
  await tapAt('quote-another');
  await type(keys);
}

async function twoHouses() {
  await openChoices();
  await startQuote('exact PHP', '50Z>17.05>15');
  await another('16.9>5');
}

async function reopen() {
  await relaunch();
  await press('open-quote');
}

describe('comparing', () => {
  test('each offer has its line, and all follow the amount', async () => {
    await twoHouses();
    expect(byId('offer-1')).toHaveTextContent(
      'Offer 1CheapestLose 1.21%17.05 · fee 15pay 2,947.56 · get 50,000.00'
    );
    expect(spoken().at(-1)).toMatch(/^Offer 2, Fee, 5 QAR. Offer 2: .*Offer 1, Cheapest$/);
    await fill('get', '1Z');
    expect(cheapest()).toEqual([2]);
  });

  test('the answer follows a key at once, and the lines a frame later', async () => {
    await twoHouses();
    await landOnKey('key-0');
    expectShown({ paid: '3,008.58' });
    expect(byId('offer-2')).toHaveTextContent(/pay 2,963.58/);
    await wait();
    expect(byId('offer-2')).toHaveTextContent(/pay 3,008.58/);
  });

  testInBothLanguages(
    'an empty fee is unknown until it is typed, or Done says that there is none',
    async (say) => {
      const beforeFee = say(/before any fee/, /قبل أي رسوم/);
      await openChoices();
      await startQuote('exact PHP', '50Z>17.05');
      expectShown({ cost: '20.56', result: beforeFee });
      expect(spoken().at(-1)).toMatch(beforeFee);
      await type('>');
      expectShown({ result: say(/tap Done for none/, /اضغط «تم»/) });
      expect(screen.queryByTestId('quote-another')).toBeNull();
      await type('>');
      expect(byId('quote-result')).not.toHaveTextContent(beforeFee);

      await another('17.12');
      expect(byId('offer-1')).toHaveTextContent(say(/no fee/, /بلا رسوم/));
      expect(byId('offer-2')).toHaveTextContent(say(/17.12 · fee\?/, /الرسوم؟/));
      expect([cheapest(), screen.queryByTestId('quote-another')]).toEqual([[], null]);
      await type('>20');
      expect(cheapest()).toEqual([1]);
      await type('C');
      expect([cheapest(), screen.queryByTestId('quote-another')]).toEqual([[], null]);
    }
  );

  testInBothLanguages('the lines give percentages, which rank as Cheapest does', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>16.7>>');
    await another('17.12>25');
    expect(byId('offer-1')).toHaveTextContent(/2.74%/);
    expect(byId('offer-2')).toHaveTextContent(/2.72%/);
    expect(cheapest()).toEqual([2]);
  });

  test('a slip beside a poor rate is not Cheapest', async () => {
    await openChoices();
    await startQuote('sell TRY GEL', '3Z>.039>>');
    await another('.38>>');
    expect(byId('offer-2')).toHaveTextContent(/Check the numbers/);
    expect(cheapest()).toEqual([]);
    await fill('rate', '.038>');
    expect(cheapest()).toEqual([1]);
  });

  test('a tap puts an offer in the fields, which say whose they are', async () => {
    await twoHouses();
    await press('offer-1');
    expectShown({ rate: 'Offer 1: their rate1 QAR = 17.05 PHP', 'fee-number': '15 QAR' });
    await type('16.8');
    expect(cheapest()).toEqual([2]);
  });

  test('a tap on a line that asks for its fee puts the keypad on the fee', async () => {
    await twoHouses();
    await another('17.1');
    await press('offer-1');
    await press('offer-3');
    await type('20');
    expect(byId('offer-3')).toHaveTextContent(/17.1 · fee 20/);
  });

  testInBothLanguages('a line says so when its fee is more than would be got', async (say) => {
    await openChoices();
    await startQuote('sell GBP QAR', '200>4.7>15');
    await another('4.6>>');
    await fill('pay', '2');
    expect(byId('offer-1')).toHaveTextContent(say(/The fee takes it all/, /الرسوم تفوق المبلغ/));
  });

  test('removing one renumbers none, and leaves no key aimed at another', async () => {
    await twoHouses();
    await press('remove-offer-1');
    for (const keys of ['17>1', '17>2', '17>3']) await another(keys);
    expect(numbers()).toEqual([2, 3, 4, 5]);
    await press('remove-offer-5');
    expectShown({ rate: /^Offer 4/ });
    expect([numbers(), screen.queryByTestId('keypad')]).toEqual([[2, 3, 4], null]);
  });

  test('a double tap on Done removes no offer that it uncovers', async () => {
    await twoHouses();
    await type('>');
    await tapAt('remove-offer-2', { x: 350, y: TOPS.keys + 150 });
    expect(numbers()).toEqual([1, 2]);
  });

  test.each([
    ['quote-another', 'offer-1', 3, [1, 2, 3]],
    ['offer-1', 'remove-offer-1', 1, [1, 2]],
    ['remove-offer-1', 'quote-another', 2, [2]],
  ])(
    'a double tap on %s misses %s, which it brings under the finger',
    async (first, second, current, all) => {
      await twoHouses();
      await tapAt(first);
      await tapAt(second);
      const [quote] = stored('offers');
      expect([quote.current, quote.offers.map(({ number }) => number)]).toEqual([current, all]);
    }
  );

  test('boards that write their rates in different ways are told apart', async () => {
    await twoHouses();
    await another('.059>>');
    expect(byId('offer-1')).toHaveTextContent(/1 QAR = 17.05 PHP/);
    expect(byId('offer-3')).toHaveTextContent(/1 PHP = 0.059 QAR/);
  });
});

describe('Continue', () => {
  testInBothLanguages('opens a quote as it was left, with the keypad away', async (say) => {
    await twoHouses();
    shiftClock(25 * MINUTE);
    await reopen();
    expect(byId('continue-1')).toHaveTextContent(
      say('Get 50,000 PHP, pay QAR2 offers · 25 minutes ago', /50,000 PHP.*عرضان · قبل 25 دقيقة/)
    );
    await press('continue-1');
    expectShown({ 'get-number': '50,000', 'fee-number': '5 QAR', cost: '51.58' });
    expect([cheapest(), screen.queryByTestId('keypad')]).toEqual([[1], null]);
  });

  test('lists those with an offer, newest first, for 24 hours from their last change', async () => {
    await openChoices();
    for (const [words, keys] of Object.entries({
      'send PHP': '1Z>17',
      'card GBP': '200>1022',
      'send INR': '5',
    })) {
      await startQuote(words, keys);
      await backToChoices();
      await returnAfter(HOUR);
    }
    expect(continueLines()).toHaveLength(2);
    expect(byId('continue-2')).toHaveTextContent('Pay 1,000 QAR, get PHP1 offer · 3 hours ago');
    await press('continue-2');
    await fill('fee', '5');
    await press('back');
    expect(byId('continue-2')).toHaveTextContent(/^A bill of 200 GBP/);
    await returnAfter(23 * HOUR);
    expect(continueLines()).toHaveLength(1);
    await returnAfter(-DAY);
    expect(continueLines()).toHaveLength(2);
    await returnAfter(-2 * DAY);
    expect(continueLines()).toEqual([]);
  });

  test('stays on its page while that slides away, and no key redraws it', async () => {
    await twoHouses();
    await reopen();
    await press('continue-1');
    await fill('get', '7');
    expect(screen.getByTestId('continue-1', { includeHiddenElements: true })).toHaveTextContent(
      /^Get 50,000 PHP/
    );
    await press('back');
    expect(byId('continue-1')).toHaveTextContent(/^Get 7 PHP/);
  });

  test('keeps a quote whose offer was cleared to be typed again', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>17C');
    await reopen();
    expect(byId('continue-1')).toHaveTextContent(/^Pay 1,000 QAR/);
  });

  test('remembers which offer was looked at, but does not call that a change', async () => {
    await twoHouses();
    await returnAfter(3 * HOUR);
    await press('offer-1');
    await reopen();
    expect(byId('continue-1')).toHaveTextContent(/3 hours ago$/);
    await press('continue-1');
    expectShown({ rate: /^Offer 1/ });
  });

  test('an open quote takes in what another tab has made of it', async () => {
    await twoHouses();
    const [quote] = stored('offers');
    quote.offers.push({ ...quote.offers[0], number: 3 });
    store({ offers: JSON.stringify({ version: 2, data: [quote] }) });
    await returnAfter(0);
    await type('7');
    expect(stored('offers')[0].offers.map(({ fee }) => fee)).toEqual(['15', '7', '15']);
  });

  test('says once that a quote cannot be stored', async () => {
    await openChoices();
    await startQuote('send PHP', '1Z>');
    phone.isDiskFull = true;
    await type('17.05');
    expect(toast()).toHaveTextContent(/Couldn't save your changes/);
    expect(spoken().filter((words) => words.includes("Couldn't save"))).toHaveLength(1);
  });

  test('a damaged quote or offer is dropped alone', async () => {
    await twoHouses();
    const [quote] = stored('offers');
    quote.offers[1].rate = '1e9';
    const data = [7, { ...quote, getCode: 'XXX' }, { ...quote, offers: [] }, quote];
    store({ offers: JSON.stringify({ version: 2, data }) });
    await reopen();
    expect(continueLines()).toHaveLength(1);
    await press('continue-1');
    expectShown({ cost: '35.56' });
  });

  test("version 1's offers are grouped by pair, with their readings and fees as they were", async () => {
    const kept = (payCode, getCode, rate, unit, fee, age) => ({
      payCode,
      getCode,
      rate,
      reading: { unit, per: 1 },
      fee,
      keptAt: NOW - age,
    });
    const offers = [
      kept('QAR', 'AED', '1.03', 'AED', '', 3 * HOUR),
      kept('GBP', 'QAR', '4.7', 'GBP', '3', 2 * HOUR),
      'damage',
      kept('QAR', 'AED', '0.99', 'QAR', '5', HOUR),
      kept('QAR', 'AED', '0.98', 'QAR', '', HOUR),
    ];
    await openChoices('100 QAR', { offers });
    await press('continue-1');
    expectShown({ result: /^Type what you will hand over/ });
    await type('1Z');
    expect(byId('offer-1')).toHaveTextContent(/1 AED = 1.03 QAR · no fee.*get 970.87/);
    expect([numbers(), cheapest()]).toEqual([[1, 2, 3], [2]]);
    await press('back');
    await press('continue-2');
    await type('200');
    expectShown({ 'fee-number': '3 GBP', paid: '203.00', got: '940.00' });
  });
});
