import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { DAY, HOUR, MINUTE } from '~/shared/consts/time';
import { byId, launch, relaunch, returnAfter, toast } from '~/test-utils/app';
import { NOW, shiftClock } from '~/test-utils/clock';
import { landOnKey, tapRow, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { spoken, WINDOW } from '~/test-utils/phone';
import { startQuote } from '~/test-utils/quotes';

const inBase = (baseCode) => ({ converter: { baseCode, amountText: '1' } });
const strip = () => screen.queryByTestId('sum');
const expectAmount = (text) => expect(byId('base-amount')).toHaveTextContent(text);

testInBothLanguages(
  'the card, the home line and the rows follow a sum, which is spoken',
  async (say) => {
    await launch(inBase('TRY'));
    await type('450+320');
    expect(spoken().at(-1)).toBe(say('450 plus 320, 770 lira', '450 زائد 320، 770 ليرة تركية'));
    await type('+4080');
    expect(strip()).toHaveTextContent('450 + 320 + 4,080');
    expect(strip()).toHaveStyle({ direction: 'ltr' });
    expectAmount('4,850');
    expect(byId('home-amount')).toHaveTextContent('360.32');
    expect(byId('amount-USD')).toHaveTextContent('98.99');
  }
);

test("a long sum's keys speak only its end", async () => {
  await launch();
  await type('1+2+3+4+5*6');
  expect(spoken().at(-1)).toBe('plus 3 plus 4 plus 5 times 6, 40 riyals');
});

test('= ends a sum and selects its result', async () => {
  await launch();
  await type('450+320=');
  expect(strip()).toBeNull();
  expectAmount('770');
  await type('5');
  expectAmount('5');
});

test('a swap ends it, and converts its result', async () => {
  await launch();
  await type('300+64');
  await tapRow('USD');
  expect(strip()).toBeNull();
  expectAmount('100.00');
});

describe('a sum that ends in a sign', () => {
  const relaunchAfter = (span) => (shiftClock(span), relaunch());

  describe.each([
    ['return', returnAfter],
    ['relaunch', relaunchAfter],
  ])('on a %s', (_, comeBackAfter) => {
    test.each([
      ['goes on at once', 0, '855'],
      ['goes on within the hour', HOUR - MINUTE, '855'],
      ['has ended after it', HOUR + MINUTE, '85'],
      ['has ended after three days', 3 * DAY, '85'],
      ['has ended if the clock was set back', -DAY, '85'],
    ])('%s', async (_, span, expected) => {
      await launch({ list: ['QAR'] });
      await type('450+320+');
      await comeBackAfter(span);
      expectAmount('770');
      await type('85');
      expectAmount(expected);
    });
  });

  testInBothLanguages('has an hour from each sign, and keeps its order of working', async () => {
    await launch(inBase('JPY'));
    await type('100+200*');
    await relaunchAfter(50 * MINUTE);
    await type('.5*');
    await relaunchAfter(50 * MINUTE);
    await type('3');
    expect(strip()).toHaveTextContent('100 + 200 × 0.5 × 3');
    expectAmount('400');
  });

  test('does not come back once = has ended it', async () => {
    await launch();
    await type('450+=');
    await relaunch();
    expect(strip()).toBeNull();
  });

  const step = (text, sign = 'plus') => ({ text, sign });

  test('comes back at its longest', async () => {
    const steps = Array(39).fill(step('5'));
    await launch({ converter: { baseCode: 'TRY', amountText: '195', steps, typedAt: NOW } });
    await type('5');
    expectAmount('200');
  });

  test.each([
    ['no list', 7],
    ['an unknown sign', [step('5', 'root')]],
    ['letters', [step('five')]],
    ['an empty number', [step('')]],
    ['too many decimals', [step('5.125')]],
    ['a zero divisor', [step('5', 'divide'), step('0')]],
    ['40 numbers', Array(40).fill(step('5'))],
  ])('is dropped alone if it was stored with %s', async (_, steps) => {
    await launch({ converter: { baseCode: 'TRY', amountText: '770', steps, typedAt: NOW } });
    expect(strip()).toBeNull();
    expectAmount('770');
  });
});

test("= waits for its release, and the system's back swipe takes a digit of a sum back", async () => {
  await launch();
  await type('450+3');
  const finger = await landOnKey('key-1');
  await finger.moveBy(80, 0);
  await finger.cancel();
  await (await landOnKey('key-equals')).cancel();
  expect(strip()).toHaveTextContent('450 + 3');
});

test('the decimal key is live after × in yen, and not after +', async () => {
  await launch(inBase('JPY'));
  await type('1985+');
  expect(byId('key-decimal')).toBeDisabled();
  await type('*.7');
  expectAmount('1,390');
});

test('a result below zero counts as 0, and says so', async () => {
  await launch();
  await type('100-150');
  expectAmount('0');
  expect(byId('below-zero')).toHaveTextContent('Below zero');
  expect(spoken().at(-1)).toBe('100 minus 150, Below zero');
  await type('+200');
  expect(screen.queryByTestId('below-zero')).toBeNull();
});

test.each([
  ['8/0=', "Can't divide by zero"],
  ['8*.1234567', 'A number after × or ÷ takes up to 6 decimals'],
  ['999ZZZ*2', 'A result takes up to 12 digits'],
  ['1+'.repeat(40), 'A sum takes up to 40 numbers'],
])('%s is refused with "%s"', async (keys, message) => {
  await launch();
  await type(keys);
  expect(toast()).toHaveTextContent(new RegExp(`${message}$`));
});

test("in a window with no room for it, the sum takes the label's place", async () => {
  Dimensions.set({ window: { ...WINDOW, height: 280 } });
  await launch();
  await type('1+');
  expect(byId('keypad')).not.toContainElement(strip());
  expect(screen.queryByTestId('freshness')).toBeNull();
  await type('=');
  expect(byId('freshness')).toBeOnTheScreen();
});

test("the quote's keypad has 000 and no signs", async () => {
  await launch({}, '/quote');
  await startQuote('send PHP', '5Z');
  expect(byId('quote-pay-number')).toHaveTextContent('5,000');
  expect(screen.queryAllByTestId(/^key-(plus|minus|times|divide|equals)$/)).toEqual([]);
});
