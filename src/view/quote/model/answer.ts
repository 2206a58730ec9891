import {
  isDoubtful,
  PURPOSES,
  type Price,
  type Quote,
  type QuoteForm,
  type Verdict,
} from '~/entity/quote';
import { getWords } from '~/shared/i18n';
import { choiceWords, show, speakField } from './fieldWords';
import { promptFor } from './prompts';

/** What the screen says under the fields, in the order that it is read. */
export interface Answer {
  look: 'prompt' | 'verdict' | 'warning';
  /** A warning, or a card's advice. */
  lead?: string;
  /** A prompt, or the note on a rate in the user's favour. */
  note?: string;
  /** What introduces the loss, or stands in its place. */
  headline?: string;
  verdict?: Verdict;
  /** That the fee is still unknown. */
  caveat?: string;
}

function leadOf({ loss }: Verdict, { purpose, getCode: code }: Quote) {
  if (!PURPOSES[purpose].givesAdvice) return undefined;
  const { t } = getWords();
  return loss
    ? t('answer.choose', { code, percent: show(loss.percent) })
    : t('answer.usually', { code });
}

function headlineOf({ favour, loss }: Verdict, { offers, current }: Quote) {
  const { t } = getWords();
  if (!loss) return favour ? undefined : t('answer.same');
  if (favour) return t('answer.stillLose');
  return offers.length > 1 ? t('answer.offerLoses', { number: current }) : t('answer.lose');
}

export function answerTo(form: QuoteForm, price: Price, date: string): Answer {
  const { t } = getWords();
  const { quote, active } = form;
  const { isFar, isFeeKnown, need, verdict } = price;
  if (!verdict) {
    const note = promptFor(need, form);
    return isFar ? { look: 'warning', lead: t('answer.check'), note } : { look: 'prompt', note };
  }
  const { favour } = verdict;
  return {
    look: isDoubtful(price) ? 'warning' : 'verdict',
    lead: isFar ? t('answer.check') : leadOf(verdict, quote),
    note:
      favour && !isFar
        ? t('answer.favour', { percent: show(favour), date, code: quote.payCode })
        : undefined,
    headline: headlineOf(verdict, quote),
    verdict,
    caveat: isFeeKnown ? undefined : t(active === 'fee' ? 'answer.askFee' : 'answer.beforeFee'),
  };
}

function speakVerdict({ headline, verdict, caveat }: Answer, { purpose, payCode, getCode }: Quote) {
  if (!verdict) return [];
  const { t } = getWords();
  const { loss, paid, got } = verdict;
  const { place, givesAdvice } = PURPOSES[purpose];
  const figures = loss && [
    `${show(loss.cost)} ${loss.code}`,
    loss.costAsPaid && `${show(loss.costAsPaid)} ${payCode}`,
    !givesAdvice && `${show(loss.percent)}%`,
  ];
  return [
    figures ? `${headline} ${figures.filter(Boolean).join(t('app.comma'))}` : headline,
    caveat,
    `${t('answer.paid')} ${show(paid)} ${payCode} ${t(`${place}.got`)} ${show(got)} ${getCode}`,
  ];
}

/** The field being typed, what follows from it, and all of the answer, for a screen reader. */
export function speakAnswer(
  { quote, active }: QuoteForm,
  price: Price,
  answer: Answer,
  cheapest: number[]
) {
  const { t } = getWords();
  const choices = price.need === 'reading' ? price.choices : [];
  return [
    active && speakField(active, quote, price),
    answer.lead,
    answer.note,
    ...choices.map((choice) => choiceWords(choice, price, quote).join(t('app.comma'))),
    ...speakVerdict(answer, quote),
    ...cheapest.map((number) => t('offer.name', { number }) + t('app.comma') + t('offer.cheapest')),
  ]
    .filter(Boolean)
    .join('. ')
    .replace(/([.?؟])\./g, '$1');
}
