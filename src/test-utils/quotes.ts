import { screen } from 'expo-router/testing-library';
import { QUOTE_RATES } from '~/mocks/quoteRates';
import { snapshotAt } from '~/mocks/records';
import { byId, launch, press, search } from './app';
import { NOW } from './clock';
import { tapAt, type } from './fingers';
import { phone } from './phone';

/** Opens the quote's choices offline, from a converter that shows a price such as "200 GBP". */
export async function openChoices(price = '100 QAR', records = {}) {
  const [amountText, baseCode] = price.split(' ');
  const snapshot = snapshotAt(NOW, { rates: { ...QUOTE_RATES, MXN: undefined } });
  phone.isConnected = false;
  const list = [baseCode, 'USD', 'QAR', 'INR'];
  await launch({ snapshot, converter: { baseCode, amountText }, list, ...records });
  await press('open-quote');
}

export async function pick(code) {
  await search(code);
  await press(`option-${code}`);
}

/** Makes a choice and picks its currencies, as in "sell GBP QAR", and then types. */
export async function startQuote(words, keys = '') {
  const [purpose, ...codes] = words.split(' ');
  await press(`quote-${purpose}`);
  for (const code of codes) await pick(code);
  await type(keys);
}

/** From a quote, past its pickers, to the choices. */
export async function backToChoices() {
  while (!screen.queryByTestId('quote-send')) await press('back');
}

export async function fill(field, keys) {
  await tapAt(`quote-${field}`);
  await type(keys);
}

export function expectShown(texts) {
  for (const [id, text] of Object.entries(texts))
    expect(byId(`quote-${id}`)).toHaveTextContent(text);
}
