import type { CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import type { WindowLayout } from '~/shared/lib/layout/windowLayout';
import { AppText, NumberText } from '~/shared/ui';
import { fitRowAmount, fitUnitLine } from '../../lib/fitRow';
import { showAmount, showUnitRate } from '../../model/shownNumbers';
import { useConversion, useFromConversion } from '../../model/useConversion';
import { useRemeasure } from '../../model/useRemeasure';

interface NumberProps {
  code: CurrencyCode;
  position?: number;
  layout: WindowLayout;
  side: 'left' | 'right';
  testID?: string;
}

interface AmountProps extends NumberProps {
  /** What the code or the name takes of its line. */
  leadWidth: number;
  isHeld: boolean;
}

/** The one part of a row that a key redraws. */
export function RowAmount({ code, position, layout, leadWidth, ...props }: AmountProps) {
  const conversion = useConversion(position);
  const text = showAmount(code, conversion) ?? '—';
  const { hasOwnLine, ...fit } = fitRowAmount(text, leadWidth, layout);
  // Such a row is past its least height, so its name and its unit line count too.
  useRemeasure(hasOwnLine && code + conversion.baseCode);
  return (
    <NumberText {...fit} {...props}>
      {text}
    </NumberText>
  );
}

export function UnitLine({
  code,
  position,
  layout,
  caption,
  ...props
}: NumberProps & { caption: string }) {
  const { t } = useWords();
  const pricing = useFromConversion(
    ({ baseCode, rates, style }) => ({ baseCode, rates, style }),
    position
  );
  const rate = showUnitRate(code, pricing);
  if (rate === null) {
    return (
      <AppText
        testID={props.testID}
        size="caption"
        tone="muted"
        align="end"
        className="shrink grow">
        {t('row.unavailable')}
      </AppText>
    );
  }
  const text = `1 ${pricing.baseCode} = ${rate} ${code}`;
  return (
    <NumberText
      tone="muted"
      isStrong={false}
      className="shrink-0 grow"
      {...fitUnitLine(text, caption, layout)}
      {...props}>
      {text}
    </NumberText>
  );
}
