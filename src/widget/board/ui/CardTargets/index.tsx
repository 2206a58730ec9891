import { type PropsWithChildren } from 'react';
import { selectAmount, useConverter } from '~/entity/converter';
import { usePreferences } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { actionProps } from '~/shared/lib/screenReader';
import { HoldArea, Touchable } from '~/shared/ui';
import { cardActions, copyAmount } from '../../model/rowActions';
import { cardLabel } from '../../model/spokenLabels';
import { usePaintedConversion } from '../../model/useConversion';
import { ActionsButton } from '../ActionsButton';

/** What the card does for a finger and says to a screen reader. It stays put while the card rises. */
export function CardTargets({ children }: PropsWithChildren) {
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
        className="rounded-lg active:opacity-90"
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
