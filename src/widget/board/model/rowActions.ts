import { amountIn, moveCurrency, removeCurrency, swapBase, useConverter } from '~/entity/converter';
import { CURRENCIES, formatForClipboard, type CurrencyCode } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { getRates } from '~/entity/rates';
import { clamp } from '~/shared/lib/clamp';
import { copyText } from '~/shared/lib/copyText';
import { announce, type SpokenAction } from '~/shared/lib/screenReader';
import { showToast } from '~/shared/lib/toasts';
import { useRowTouch } from './useRowTouch';

const reportFailure = (title: string, detail?: string) =>
  showToast({ icon: 'alert-circle-outline', title, detail });

export function swapRow(code: CurrencyCode) {
  if (!getRates()[code]) return reportFailure(`There is no rate for ${code}`);
  if (!swapBase(code, getRates())) return;
  hapticTick();
  announce(`Converting from ${CURRENCIES[code].name}`);
}

export async function copyAmount(code: CurrencyCode) {
  const amount = amountIn(code, useConverter.getState(), getRates());
  if (amount === null) return reportFailure("Couldn't copy", `There is no rate for ${code}`);

  const text = formatForClipboard(amount, useNumberStyle.getState());
  if (!(await copyText(text).catch(() => false))) {
    return reportFailure("Couldn't copy", 'The clipboard is not available');
  }
  hapticTick();
  showToast({ icon: 'copy-outline', title: `Copied ${text}` });
}

export async function removeRow(code: CurrencyCode) {
  hapticTick();
  if (await removeCurrency(code)) announce(`${CURRENCIES[code].name} removed. Undo is available`);
}

async function nudgeRow(code: CurrencyCode, step: number) {
  const { list } = useConverter.getState();
  const position = clamp(list.indexOf(code) + step, 0, list.length - 1);
  const saving = moveCurrency(code, position);
  useRowTouch.setState({ focusCode: code });
  if (await saving) announce(`${CURRENCIES[code].name} is ${position + 1} of ${list.length}`);
}

export const baseActions = (code: CurrencyCode): SpokenAction[] => [
  { name: 'copy', label: 'Copy', run: () => copyAmount(code) },
];

/** What the gestures do, for those who cannot make them. */
export const rowActions = (code: CurrencyCode): SpokenAction[] => [
  { name: 'remove', label: 'Remove', run: () => removeRow(code) },
  { name: 'moveUp', label: 'Move up', run: () => nudgeRow(code, -1) },
  { name: 'moveDown', label: 'Move down', run: () => nudgeRow(code, 1) },
  ...baseActions(code),
];
