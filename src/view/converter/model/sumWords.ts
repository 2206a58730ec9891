import { isBelowZero, type Step, type Sum } from '~/entity/converter';
import { formatAmount, speakAmount, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';

/** A key speaks only a long sum's end. The strip has all of it. */
const STEPS_SPOKEN = 3;

const show = (digits: string) => formatAmount(digits, useNumberStyle.getState());

const speakSteps = (steps: readonly Step[]) =>
  steps.map(({ text, sign }) => `${show(text)} ${getWords().t(`key.${sign}`)}`).join(' ');

interface Typed {
  amountText: string;
  baseCode: CurrencyCode;
  sum: Sum | null;
}

/** The running amount, after the sum that it comes from: "450 plus 320, 770 lira". */
export function speakEntry({ amountText, baseCode, sum }: Typed) {
  const { t, language } = getWords();
  const amount = speakAmount(show(amountText), baseCode, language);
  if (!sum) return amount;
  const skipped = sum.steps.at(-STEPS_SPOKEN - 1);
  const words = [
    skipped && t(`key.${skipped.sign}`),
    speakSteps(sum.steps.slice(-STEPS_SPOKEN)),
    sum.last && show(sum.last),
  ];
  const result = isBelowZero(sum, baseCode) ? t('sum.belowZero') : amount;
  return words.filter(Boolean).join(' ') + t('app.comma') + result;
}
