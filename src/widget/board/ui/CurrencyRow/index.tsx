import { useMemo } from 'react';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { buttonProps } from '~/shared/lib/access/screenReader';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import type { AnimatedViewStyle } from '../../model/boardMotion';
import { useFollowingFocus } from '../../model/followingFocus';
import { rowActions } from '../../model/rowActions';
import { rowLabel } from '../../model/spokenLabels';
import { usePaintedConversion } from '../../model/useConversion';
import { ActionsButton } from '../ActionsButton';
import { rowBox, RowContent } from '../RowContent';

interface RowProps {
  position: number;
  fade: AnimatedViewStyle;
  onSwap: (code: CurrencyCode) => void;
}

/** Its label, actions and fade cannot be seen in its first frame, so they follow that. */
function Row({ code, position, fade, onSwap }: RowProps & { code: CurrencyCode }) {
  const { t } = useWords();
  const painted = usePaintedConversion();
  const isPainted = painted !== null;
  const actions = useMemo(() => (isPainted ? rowActions(code, t) : []), [isPainted, code, t]);
  return (
    <>
      <View
        ref={useFollowingFocus(code)}
        testID={`row-${code}`}
        aria-label={painted ? rowLabel(code, painted) : undefined}
        {...rowBox(useWindowLayout())}
        {...buttonProps(() => onSwap(code), actions)}>
        <RowContent code={code} position={position} fade={isPainted ? fade : undefined} />
      </View>
      {isPainted && <ActionsButton code={code} actions={actions} />}
    </>
  );
}

export function CurrencyRow(props: RowProps) {
  const code = useConverter(({ list }) => list[props.position]);
  return code && <Row code={code} {...props} />;
}
