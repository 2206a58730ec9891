import { clsx } from 'clsx';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import type { CurrencyCode } from '~/entity/currency';
import { PURPOSES, type Quote } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { actionProps } from '~/shared/lib/access/screenReader';
import { PinnedText } from '~/shared/ui';
import type { Answer } from '../../model/answer';
import { show } from '../../model/fieldWords';
import { Copyable, copyDigits } from '../Copyable';
import { QuoteNumber } from '../QuoteNumber';

// A prompt has no fill, so that nobody takes it for a button or an answer.
const LOOKS = {
  prompt: { fill: 'bg-ground', tone: 'muted' },
  verdict: { fill: 'bg-accent', tone: 'on-accent' },
  warning: { fill: 'bg-warning-soft', tone: 'warning' },
} as const;

const PADDING = 11;

interface SumProps extends Omit<ComponentProps<typeof QuoteNumber>, 'children'> {
  label?: string;
  digits: string;
  code: CurrencyCode;
}

const Sum = memo(function Sum({ label, digits, code, ...props }: SumProps) {
  return (
    <Copyable
      digits={digits}
      code={code}
      className="shrink flex-row flex-wrap items-center gap-x-1">
      {(isHeld) => (
        <>
          {label && (
            <PinnedText size="caption" tone={props.tone}>
              {label}
            </PinnedText>
          )}
          <QuoteNumber suffix={` ${code}`} isHeld={isHeld} {...props}>
            {show(digits)}
          </QuoteNumber>
        </>
      )}
    </Copyable>
  );
});

interface AnswerCardProps {
  answer: Answer;
  quote: Quote;
  width: number;
}

export function AnswerCard({ answer, quote, width }: AnswerCardProps) {
  const { t } = useWords();
  const { look, lead, note, headline, verdict, caveat } = answer;
  const { payCode, getCode } = quote;
  const { place, givesAdvice } = PURPOSES[quote.purpose];
  const { fill, tone } = LOOKS[look];
  const words = { tone, size: 'note' } as const;
  const number = { ...words, room: width - 2 * PADDING };
  const loss = verdict?.loss;
  const copyAction = (name: string, digits: string, code: CurrencyCode) => ({
    name,
    label: t('answer.copy', { amount: show(digits), code }),
    run: () => copyDigits(digits, code),
  });
  const actions = [
    loss && copyAction('copyLoss', loss.cost, loss.code),
    verdict && copyAction('copyPaid', verdict.paid, payCode),
    verdict && copyAction('copyGot', verdict.got, getCode),
  ].flatMap((action) => action ?? []);
  return (
    <View
      accessible
      testID="quote-result"
      {...actionProps(actions)}
      className={clsx('rounded py-1.5', fill)}
      style={{ paddingHorizontal: PADDING }}>
      {lead && (
        <PinnedText {...words} isStrong>
          {lead}
        </PinnedText>
      )}
      {note && <PinnedText {...words}>{note}</PinnedText>}
      {headline && (
        <PinnedText {...words} isStrong={!loss}>
          {headline}
        </PinnedText>
      )}
      {loss && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Sum testID="quote-cost" digits={loss.cost} code={loss.code} {...number} size="large" />
          {loss.costAsPaid && (
            <Sum testID="quote-cost-paid" digits={loss.costAsPaid} code={payCode} {...number} />
          )}
          {!givesAdvice && (
            <QuoteNumber testID="quote-percent" suffix="%" isStrong={false} {...number} size="body">
              {show(loss.percent)}
            </QuoteNumber>
          )}
        </View>
      )}
      {caveat && <PinnedText {...words}>{caveat}</PinnedText>}
      {verdict && (
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Sum
            label={t('answer.paid')}
            testID="quote-paid"
            digits={verdict.paid}
            code={payCode}
            {...number}
          />
          <Sum
            label={t(`${place}.got`)}
            testID="quote-got"
            digits={verdict.got}
            code={getCode}
            {...number}
          />
        </View>
      )}
    </View>
  );
}
