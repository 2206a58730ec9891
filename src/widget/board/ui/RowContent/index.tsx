import { clsx } from 'clsx';
import { use } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { useWindowLayout, type WindowLayout } from '~/shared/lib/windowLayout';
import { AppText, Flag, Icon, NumberText } from '~/shared/ui';
import { fitRowAmount, rowsHaveFlags } from '../../lib/fitAmounts';
import { NumberFadeContext } from '../../model/boardMotion';
import { useBaseCode, useShownAmount, useShownUnitRate } from '../../model/shownNumbers';

/** The box that RowContent is laid out for. */
export const rowClassName = (layout: WindowLayout) =>
  clsx(
    'ms-4 justify-center border-b border-line pe-11 web:cursor-pointer web:-outline-offset-2',
    layout.isCompact ? 'min-h-13 py-1' : 'min-h-[60px] py-2',
    rowsHaveFlags(layout) && 'ps-[46px]'
  );

interface NumberProps {
  code: CurrencyCode;
  testID?: string;
}

function Amount({ code, testID }: NumberProps) {
  const text = useShownAmount(code) ?? '—';
  return (
    <NumberText testID={testID} {...fitRowAmount(text, useWindowLayout())}>
      {text}
    </NumberText>
  );
}

function UnitLine({ code, testID }: NumberProps) {
  const [baseCode, rate] = [useBaseCode(), useShownUnitRate(code)];
  return (
    <AppText testID={testID} size="caption" tone="muted" className="ms-auto shrink">
      {rate === null ? 'Rate unavailable' : `1 ${baseCode} = ${rate} ${code}`}
    </AppText>
  );
}

const AT_LINE_END = { marginStart: 'auto' } as const;

/** The lifted row is a copy, which carries no test ids. */
export function RowContent({ code, isCopy }: { code: CurrencyCode; isCopy?: boolean }) {
  const { name, flag } = CURRENCIES[code];
  const idOf = (part: string) => (isCopy ? undefined : `${part}-${code}`);
  return (
    <>
      {rowsHaveFlags(useWindowLayout()) && <Flag emoji={flag} className="absolute start-0" />}
      <View className="flex-row flex-wrap items-center">
        <AppText isStrong>{code}</AppText>
        <Animated.View style={[AT_LINE_END, use(NumberFadeContext)]}>
          <Amount code={code} testID={idOf('amount')} />
        </Animated.View>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        <AppText size="caption" tone="muted" className="shrink">
          {name}
        </AppText>
        <UnitLine code={code} testID={idOf('unit')} />
      </View>
      <View
        testID={idOf('handle')}
        className="absolute inset-y-0 end-0 w-11 items-center justify-center web:cursor-grab web:touch-none">
        <Icon name="reorder-two-outline" size="medium" tone="outline" />
      </View>
    </>
  );
}
