import { router } from 'expo-router';
import { View } from 'react-native';
import { CURRENCIES, currencyName, formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/screenReader';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { AppText, Flag, Icon, IconButton, Touchable } from '~/shared/ui';
import { useForm, useFormStore } from '../../model/quoteForm';
import { speakChange, wordsAround } from '../../model/quoteWords';
import { NumberField } from '../NumberField';

const GAP = 8;
const FLIP_WIDTH = 44;

function TargetField() {
  const { t, language, isRtl } = useWords();
  const [base, target] = [useForm((form) => form.base), useForm((form) => form.target)];
  return (
    <Touchable
      testID="quote-target"
      className="min-h-13 w-full flex-row items-center gap-2 rounded bg-surface px-2 active:opacity-70"
      onPress={() => router.navigate({ pathname: '/quote/target', params: { base } })}>
      <Flag emoji={CURRENCIES[target].flag} />
      <View className="flex-1">
        <AppText size="caption" tone="muted">
          {t('quote.target')}
        </AppText>
        <AppText isStrong>{`${currencyName(target, language)} (${target})`}</AppText>
      </View>
      <Icon name={isRtl ? 'chevron-back' : 'chevron-forward'} size="medium" tone="muted" />
    </Touchable>
  );
}

interface QuoteFieldsProps {
  width: number;
  onActive?: (top: number) => void;
}

export function QuoteFields({ width, onActive }: QuoteFieldsProps) {
  const { t } = useWords();
  const form = useFormStore();
  const half = useWindowLayout().isCrowded ? width : Math.floor((width - GAP) / 2);

  // The digits stay: they are what the board shows, and only their direction was mistaken.
  function flip() {
    form.setState(({ isFlipped }) => ({ isFlipped: !isFlipped, active: 'rate', isSelected: true }));
    const flipped = form.getState();
    const { prefix, suffix } = wordsAround('rate', flipped);
    announce(
      speakChange(prefix + formatAmount(flipped.rate, useNumberStyle.getState()) + suffix, flipped)
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2">
      <TargetField />
      <NumberField name="amount" width={half} onActive={onActive} />
      <NumberField name="fee" width={half} onActive={onActive} />
      <NumberField name="rate" width={width - GAP - FLIP_WIDTH} onActive={onActive} />
      <IconButton
        testID="quote-flip"
        icon="swap-horizontal"
        label={t('quote.flip')}
        onPress={flip}
      />
    </View>
  );
}
