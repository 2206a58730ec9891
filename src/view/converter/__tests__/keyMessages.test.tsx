import { SECOND } from '~/shared/consts/time';
import { byId, launch, toast, wait } from '~/test-utils/app';
import { tapRow, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { phone } from '~/test-utils/phone';

const POINT = 'If the point groups thousands, leave it out';
const COMMA = 'If the comma groups thousands, leave it out';
const NEW_AMOUNT = 'Tap C for a new amount';

async function typeIn(baseCode, keys) {
  await launch({ converter: { baseCode, amountText: '1' }, list: [baseCode, 'JOD'] });
  await type(keys);
}

test.each([
  ['en-QA', 'IDR', '1.250.000', `IDR has 2 decimals${POINT}`],
  ['en-QA', 'TRY', '1.250.75', `TRY has 2 decimals${POINT}`],
  ['en-QA', 'EUR', '1.250', `EUR has 2 decimals${POINT}`],
  ['de-DE', 'GBP', '1.250', `GBP has 2 decimals${COMMA}`],
  ['en-QA', 'TND', '1.250.', `has a decimal sign${POINT}`],
  ['en-QA', 'GBP', '12.508', `GBP has 2 decimals${NEW_AMOUNT}`],
  ['de-DE', 'EUR', '1.799', `EUR has 2 decimals${NEW_AMOUNT}`],
  ['en-QA', 'KWD', '1.250.', `has a decimal sign${NEW_AMOUNT}`],
  ['en-QA', 'TND', '1.2500', `TND has 3 decimals${NEW_AMOUNT}`],
  ['ar-QA', 'GBP', '12.508', 'اضغط C لكتابة مبلغ جديد'],
  ['en-QA', 'QAR', '450+320+85.505', 'QAR has 2 decimals'],
  ['ar-QA', 'QAR', '450+320+85.505', 'ريال قطري: خانتان عشريتان فقط'],
  ['en-QA', 'TRY', '450+1.250', `TRY has 2 decimals${POINT}`],
  ['en-QA', 'JPY', '1500.00', 'JPY has no decimals'],
  ['ar-QA', 'JPY', '1500.00', 'ين ياباني: بلا كسور عشرية'],
  ['en-QA', 'TRY', '1ZZZZ', 'An amount takes up to 12 digits'],
  ['en-QA', 'TRY', '2*1.250', `count as decimals${POINT}`],
  ['en-QA', 'TRY', '2*1.250=', `count as decimals${POINT}`],
  ['en-QA', 'VND', '2*25.Z', `count as decimals${POINT}`],
  ['en-QA', 'TRY', '9/1.250', `count as decimals${POINT}`],
  ['ar-QA', 'TRY', '2*1.250', 'إذا كانت النقطة تفصل الآلاف فلا تكتبها'],
])('in %s, %s typed as %s says "%s"', async (tag, baseCode, keys, words) => {
  phone.languageTag = tag;
  await typeIn(baseCode, keys);
  expect(toast()).toHaveTextContent(new RegExp(`${words}$`));
});

test.each([
  ['GBP', '40*1.799', '71.96'],
  ['TRY', '8*0.125', '1'],
  ['TRY', '2*1.25', '2.50'],
  ['TRY', '2*1.2501<', '2.50'],
  ['TND', '2+1.250', '3.250'],
  ['TRY', '1.250<', '1.2'],
  ['TRY', '1.250C', '0'],
  ['QAR', '10/0=.5=', '20'],
])('%s typed as %s is %s, and leaves no message', async (baseCode, keys, amount) => {
  await typeIn(baseCode, keys);
  expect(byId('base-amount')).toHaveTextContent(amount);
  expect(toast()).toBeNull();
});

testInBothLanguages('a message stays its full time while the typing goes on', async (say) => {
  await typeIn('TRY', '1.250+320');
  await wait(4.8 * SECOND);
  expect(toast()).toHaveTextContent(say(/groups thousands/, /تفصل الآلاف/));
  await wait(0.3 * SECOND);
  expect(toast()).toBeNull();
});

testInBothLanguages('a new base ends a message about the old one', async (say) => {
  await typeIn('USD', '12.505');
  expect(toast()).toHaveTextContent(say(/USD/, /دولار أمريكي/));
  await tapRow('JOD');
  expect(toast()).toBeNull();
});
