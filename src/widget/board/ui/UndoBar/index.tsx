import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { forgetRemoval, useConverter } from '~/entity/converter';
import { currencyLabel, type CurrencyCode } from '~/entity/currency';
import { SECOND } from '~/shared/consts/time';
import { useWords } from '~/shared/i18n';
import { guardArea } from '~/shared/lib/touch/strayTouch';
import { PinnedText, Touchable } from '~/shared/ui';
import { restoreRow } from '../../model/rowActions';

const UNDO_TIME = 4 * SECOND;

function Bar({ code }: { code: CurrencyCode }) {
  const { t, language } = useWords();
  const barRef = useRef<View>(null);
  const [isHeld, setIsHeld] = useState(false);
  const navigation = useNavigation();

  // A finger may be on its way to Undo as it goes, unless another screen covers it.
  const guardItsPlace = useCallback(() => {
    if (barRef.current && navigation.isFocused()) guardArea(barRef.current.getBoundingClientRect());
  }, [navigation]);

  // Its time starts again when a finger leaves it.
  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(() => {
      guardItsPlace();
      forgetRemoval();
    }, UNDO_TIME);
    return () => clearTimeout(timer);
  }, [isHeld, guardItsPlace]);

  function undo() {
    guardItsPlace();
    void restoreRow(code);
  }

  return (
    <View
      ref={barRef}
      testID="undo-bar"
      className="mx-4 mb-2 flex-row items-center rounded bg-inverse ps-4"
      onTouchStart={() => setIsHeld(true)}
      onTouchEnd={() => setIsHeld(false)}
      onTouchCancel={() => setIsHeld(false)}>
      <PinnedText size="note" tone="on-inverse" className="flex-1">
        {t('row.removed', { currency: currencyLabel(code, language) })}
      </PinnedText>
      <Touchable
        testID="undo"
        className="min-h-11 justify-center px-4 active:opacity-60"
        onPress={undo}>
        <PinnedText size="note" tone="on-inverse" isStrong className="underline">
          {t('row.undo')}
        </PinnedText>
      </Touchable>
    </View>
  );
}

/** A bar of its own rather than a toast, so no other message cuts its time short. */
export function UndoBar() {
  const code = useConverter(({ removal }) => removal?.code);
  return code && <Bar key={code} code={code} />;
}
