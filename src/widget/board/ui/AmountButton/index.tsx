import { View, type ViewProps } from 'react-native';
import { pause } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { buttonProps } from '~/shared/lib/access/screenReader';
import { cardActions } from '../../model/rowActions';
import { cardLabel } from '../../model/spokenLabels';
import { usePaintedConversion } from '../../model/useConversion';
import { ActionsButton } from '../ActionsButton';

interface AmountButtonProps extends Pick<ViewProps, 'style' | 'children'> {
  baseCode: CurrencyCode;
  homeCode: CurrencyCode;
}

/** The card's amounts as one button, for a screen reader or a keyboard. */
export function AmountButton({ baseCode, homeCode, style, children }: AmountButtonProps) {
  const painted = usePaintedConversion();
  const actions = cardActions(baseCode, homeCode, useWords().t);
  return (
    <>
      <View
        testID="base"
        aria-label={painted ? cardLabel(painted) : undefined}
        {...buttonProps(pause, actions)}
        className="absolute inset-0 rounded web:cursor-pointer"
        style={style}>
        {children}
      </View>
      <ActionsButton code={baseCode} actions={actions} />
    </>
  );
}
