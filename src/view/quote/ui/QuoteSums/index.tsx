import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { AppText } from '~/shared/ui';
import { useForm, usePrice } from '../../model/quoteForm';
import { QuoteNumber } from '../QuoteNumber';

interface SumProps {
  name: 'arrives' | 'market';
  width: number;
}

function SumNumber({ name, width }: SumProps) {
  const [price, target] = [usePrice(), useForm((form) => form.target)];
  if (price.missing) return null;
  return (
    <QuoteNumber
      testID={`quote-${name}`}
      digits={price[name]}
      suffix={` ${target}`}
      room={width}
      size="body"
      className="grow"
    />
  );
}

const Sum = memo(function Sum(props: SumProps) {
  const { t } = useWords();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <AppText size="note" tone="muted" className="shrink">
        {t(`quote.${props.name}`)}
      </AppText>
      <SumNumber {...props} />
    </View>
  );
});

/** What arrives, beside what the same money would buy at mid-market. */
export function QuoteSums({ width }: { width: number }) {
  if (usePrice().missing) return null;
  return (
    <View className="gap-1">
      <Sum name="arrives" width={width} />
      <Sum name="market" width={width} />
    </View>
  );
}
