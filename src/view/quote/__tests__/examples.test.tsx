import { screen } from 'expo-router/testing-library';
import { press } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { testInBothLanguages } from '~/test-utils/languages';
import { expectShown, openChoices } from '~/test-utils/quotes';

const PER_DIRHAM = { unit: 'AED', per: 1 };

/** A quote is spelt as its purpose, the own amount, and the currencies paid, got and of the fee. */
// prettier-ignore
const examples = (say) => [
  ['send 1000 QAR PHP QAR', { rate: '17.05', fee: '15' }, { paid: '1,015.00', got: '17,050.00', cost: '22.01', percent: '2.17' }],
  ['exact 50000 QAR PHP QAR', { rate: '17.05', fee: '15' }, { paid: '2,947.56', cost: '35.56', percent: '1.21' }],
  ['exact 50000 QAR PHP QAR', { theirAmount: '2950' }, { cost: '38.00', percent: '1.29' }],
  ['card 200 QAR GBP QAR', { rate: '5.11' }, { paid: '1,022.00', cost: '57.76', result: say(/^Choose GBP.*5.99%/, /^اختر.*GBP.*5.99%/) }],
  ['card 500 QAR AED QAR', { rate: '1.03', reading: PER_DIRHAM }, { paid: '515.00', cost: '19.42', result: /AED.*3.92%/ }],
  ['sell 200 GBP QAR QAR', { rate: '4.70', fee: '15' }, { got: '925.00', cost: '39.24', percent: '4.07' }],
  ['sell 100 OMR QAR QAR', { rate: '9.15' }, { got: '915.00', cost: '31.68', percent: '3.35' }],
  ['sell 3000 TRY GEL TRY', { rate: '0.039' }, { got: '117.00', cost: '59.06', 'cost-paid': '795.00', percent: '26.50', result: say(/^Check/, /^تحقّق/) }],
  ['sell 250 KWD IDR KWD', { rate: '0.0000174', fee: '1.25' }, { paid: '251.250', got: '14,367,816.09', cost: '59.67', 'cost-paid': '5.061', percent: '2.01' }],
  ['sell 100 KWD INR KWD', { rate: '3.25' }, { got: '30,769.23', cost: '12.47', 'cost-paid': '1.058', percent: '1.06' }],
  ['send 1000 QAR BDT QAR', { rate: '34.9' }, { result: say(/^Which of these/, /^أيّ السعرين/) }],
  ['send 1000 QAR USD QAR', { rate: '3.64' }, { got: '274.73', result: say(/^Same as the market rate/, /^يطابق سعر السوق/) }],
  ['send 1000 QAR PHP QAR', { rate: '17.25' }, { got: '17,250.00', result: /0.46%/ }],
];

function storedQuote([words, terms], index) {
  const [purpose, amount, payCode, getCode, feeCode] = words.split(' ');
  const offer = {
    number: 1,
    rate: '',
    reading: null,
    theirAmount: '',
    forAmount: amount,
    fee: '0',
  };
  const quote = { id: `${index}`, purpose, amount, payCode, getCode, feeCode };
  return { ...quote, offers: [{ ...offer, ...terms }], current: 1, changedAt: NOW - index };
}

testInBothLanguages('every worked example shows its answer', async (say) => {
  const data = examples(say).map(storedQuote);
  await openChoices('100 QAR', { offers: JSON.stringify({ version: 2, data }) });
  expect(screen.getAllByTestId(/^continue-/)).toHaveLength(13);
  for (const [index, [, , shown]] of examples(say).entries()) {
    await press(`continue-${index + 1}`);
    expectShown(shown);
    await press('back');
  }
});
