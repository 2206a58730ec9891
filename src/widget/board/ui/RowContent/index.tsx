import { clsx } from 'clsx';
import { use } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { useWindowLayout, type WindowLayout } from '~/shared/lib/windowLayout';
import { AppText, Flag, Icon, NumberText } from '~/shared/ui';
import { fitRowAmount, fitUnitLine, rowsHaveFlags } from '../../lib/fitRow';
import { NumberFadeContext } from '../../model/boardMotion';
import { showAmount, showUnitRate, useConversion, usePricing } from '../../model/shownNumbers';

/** The box that RowContent is laid out for. */
export const rowClassName = (layout: WindowLayout) =>
  clsx(
    'ms-4 justify-center border-b border-line pe-11 web:cursor-pointer web:-outline-offset-2',
    layout.isCompact ? 'min-h-13 py-0.5' : 'min-h-[60px] py-2',
    rowsHaveFlags(layout) && 'ps-[46px]'
  );

interface NumberProps {
  code: CurrencyCode;
  testID?: string;
}

function Amount({ code, testID }: NumberProps) {
  const text = showAmount(code, useConversion()) ?? '—';
  return (
    <NumberText testID={testID} {...fitRowAmount(text, useWindowLayout())}>
      {text}
    </NumberText>
  );
}

function UnitLine({ code, testID }: NumberProps) {
  const [pricing, layout] = [usePricing(), useWindowLayout()];
  const { t } = useWords();
  const rate = showUnitRate(code, pricing);
  if (rate === null) {
    return (
      <AppText testID={testID} size="caption" tone="muted" align="end" className="shrink grow">
        {t('row.unavailable')}
      </AppText>
    );
  }
  const text = `1 ${pricing.baseCode} = ${rate} ${code}`;
  return (
    <NumberText
      testID={testID}
      tone="muted"
      isStrong={false}
      className="grow"
      {...fitUnitLine(text, layout)}>
      {text}
    </NumberText>
  );
}

const HANDLE_ICON = <Icon name="reorder-two-outline" size="medium" tone="outline" />;

/** The lifted row is a copy, which carries no test ids. */
export function RowContent({ code, isCopy }: { code: CurrencyCode; isCopy?: boolean }) {
  const { language } = useWords();
  const idOf = (part: string) => (isCopy ? undefined : `${part}-${code}`);
  return (
    <>
      {rowsHaveFlags(useWindowLayout()) && (
        <Flag emoji={CURRENCIES[code].flag} className="absolute start-0" />
      )}
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText isStrong>{code}</AppText>
        <Animated.View style={use(NumberFadeContext)}>
          <Amount code={code} testID={idOf('amount')} />
        </Animated.View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText size="caption" tone="muted" className="shrink">
          {currencyName(code, language)}
        </AppText>
        <UnitLine code={code} testID={idOf('unit')} />
      </View>
      <View
        testID={idOf('handle')}
        className="absolute inset-y-0 end-0 w-11 items-center justify-center web:cursor-grab web:touch-none">
        {HANDLE_ICON}
      </View>
    </>
  );
}
