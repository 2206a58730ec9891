import { memo } from 'react';
import { View } from 'react-native';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Flag, PinnedText } from '~/shared/ui';
import { measureQuote } from '../../lib/measureQuote';

export const CurrencyLabel = memo(function CurrencyLabel({ code }: { code: CurrencyCode }) {
  const layout = useWindowLayout();
  return (
    <View
      className="flex-row items-center justify-center gap-1"
      style={{ width: measureQuote(layout).narrow }}>
      {!layout.isCrowded && <Flag emoji={CURRENCIES[code].flag} size="small" />}
      <PinnedText isStrong>{code}</PinnedText>
    </View>
  );
});
