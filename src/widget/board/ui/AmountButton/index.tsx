import type { ViewProps } from 'react-native';
import { selectAmount, useConverter } from '~/entity/converter';
import { usePreferences } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { actionProps } from '~/shared/lib/access/screenReader';
import { HoldArea, Touchable } from '~/shared/ui';
import { cardActions, copyAmount } from '../../model/rowActions';
import { cardLabel } from '../../model/spokenLabels';
import { usePaintedConversion } from '../../model/useConversion';
import { ActionsButton } from '../ActionsButton';

/** What the card's amounts do for a finger, and say to a screen reader. */
export function AmountButton({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const baseCode = useConverter((state) => state.baseCode);
  const homeCode = usePreferences((state) => state.home);
  const painted = usePaintedConversion();
  const actions = cardActions(baseCode, homeCode, useWords().t);
  return (
    <>
      <Touchable
        testID="base"
        aria-label={painted ? cardLabel(painted) : undefined}
        {...actionProps(actions)}
        className="flex-1 justify-center rounded active:opacity-80"
        style={style}
        isRepeatable
        onPress={selectAmount}
        onLongPress={() => copyAmount(baseCode)}>
        {children}
        {homeCode !== baseCode && (
          <HoldArea
            testID="home-line"
            className="absolute inset-x-0 bottom-0 h-[44%]"
            onPress={selectAmount}
            onHold={() => copyAmount(homeCode)}
          />
        )}
      </Touchable>
      <ActionsButton code={baseCode} actions={actions} />
    </>
  );
}
