import {
  amountIn,
  moveCurrency,
  nameBase,
  removeCurrency,
  swapBase,
  undoRemoval,
  useConverter,
} from '~/entity/converter';
import { currencyLabel, currencyName, type CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { getRates } from '~/entity/rates';
import { getWords, type Translate } from '~/shared/i18n';
import { clamp } from '~/shared/lib/numbers/clamp';
import { announce, type SpokenAction } from '~/shared/lib/access/screenReader';
import { showToast } from '~/shared/lib/feedback/toasts';
import { copyNumber } from './copyNumber';
import { focusRow } from './followingFocus';

const reportFailure = (title: string, detail?: string) =>
  showToast({ icon: 'alert-circle-outline', title, detail });

const nameOf = (code: CurrencyCode) => currencyName(code, getWords().language);

const labelOf = (code: CurrencyCode) => currencyLabel(code, getWords().language);

const noRateFor = (code: CurrencyCode) => getWords().t('row.noRate', { currency: labelOf(code) });

/** Returns whether the currency has become the base. */
function changeAndTell(code: CurrencyCode, change: typeof swapBase) {
  const { t } = getWords();
  if (!getRates()[code]) reportFailure(noRateFor(code));
  if (!change(code, getRates())) return false;
  hapticTick();
  announce(t('row.swapped', { name: nameOf(code) }));
  return true;
}

export const swapRow = (code: CurrencyCode) => changeAndTell(code, swapBase);

export const chooseBase = (code: CurrencyCode) => changeAndTell(code, nameBase);

export async function copyAmount(code: CurrencyCode) {
  const { t } = getWords();
  const digits = amountIn(code, useConverter.getState(), getRates());
  if (digits === null) return reportFailure(t('row.copyFailed'), noRateFor(code));
  await copyNumber(digits, code);
}

export async function removeRow(code: CurrencyCode) {
  hapticTick();
  if (await removeCurrency(code))
    announce(getWords().t('row.removedSpoken', { name: nameOf(code) }));
}

export async function restoreRow(code: CurrencyCode) {
  if (await undoRemoval()) announce(getWords().t('row.restored', { name: nameOf(code) }));
}

async function nudgeRow(code: CurrencyCode, step: number) {
  const { list } = useConverter.getState();
  const position = clamp(list.indexOf(code) + step, 0, list.length - 1);
  const saving = moveCurrency(code, position);
  focusRow(code);
  const place = { name: nameOf(code), position: position + 1, total: list.length };
  if (await saving) announce(getWords().t('row.moved', place));
}

/** What the gestures do, for those who cannot make them. */
export const rowActions = (code: CurrencyCode, t: Translate): SpokenAction[] => [
  { name: 'remove', label: t('row.remove'), run: () => removeRow(code) },
  { name: 'moveUp', label: t('row.moveUp'), run: () => nudgeRow(code, -1) },
  { name: 'moveDown', label: t('row.moveDown'), run: () => nudgeRow(code, 1) },
  { name: 'copy', label: t('row.copy'), run: () => copyAmount(code) },
];

export function cardActions(base: CurrencyCode, home: CurrencyCode, t: Translate): SpokenAction[] {
  const copy = { name: 'copy', label: t('row.copy'), run: () => copyAmount(base) };
  const label = t('card.copyHome', { currency: labelOf(home) });
  return base === home ? [copy] : [copy, { name: 'copyHome', label, run: () => copyAmount(home) }];
}
