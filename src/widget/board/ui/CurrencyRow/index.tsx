import { useEffect, useMemo, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { afterPaint } from '~/shared/lib/afterPaint';
import { buttonProps, moveFocusTo, type SpokenAction } from '~/shared/lib/screenReader';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { swapRow } from '../../model/rowActions';
import { useActions, useRowLabel } from '../../model/spokenLabels';
import { useRowTouch } from '../../model/useRowTouch';
import { ActionsButton } from '../ActionsButton';
import { rowClassName, RowContent } from '../RowContent';

/** Cells stay where they are, so a screen reader's focus has to follow a row that it moved. */
function useFollowingFocus(code: CurrencyCode) {
  const ref = useRef<View>(null);
  const isWanted = useRowTouch(({ focusCode }) => focusCode === code);
  useEffect(() => {
    if (!isWanted) return;
    return afterPaint(() => {
      if (ref.current) moveFocusTo(ref.current);
      useRowTouch.setState({ focusCode: null });
    });
  }, [isWanted]);
  return ref;
}

interface SpokenRowProps extends PropsWithChildren {
  code: CurrencyCode;
  actions: SpokenAction[];
}

/** The row as a screen reader meets it. It stands apart so that a key redraws none of its children. */
function SpokenRow({ code, actions, children }: SpokenRowProps) {
  const button = useMemo(() => buttonProps(() => swapRow(code), actions), [code, actions]);
  return (
    <View
      ref={useFollowingFocus(code)}
      testID={`row-${code}`}
      aria-label={useRowLabel(code)}
      className={rowClassName(useWindowLayout())}
      {...button}>
      {children}
    </View>
  );
}

function Row({ code }: { code: CurrencyCode }) {
  const actions = useActions('row', code);
  return (
    <>
      <SpokenRow code={code} actions={actions}>
        <RowContent code={code} />
      </SpokenRow>
      <ActionsButton code={code} actions={actions} />
    </>
  );
}

export function CurrencyRow({ position }: { position: number }) {
  const code = useConverter(({ list }) => list[position]);
  return code && <Row code={code} />;
}
