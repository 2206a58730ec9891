import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { removeOffer, selectOffer } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/access/screenReader';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { AppText, IconButton } from '~/shared/ui';
import type { offerWords } from '../../model/offerWords';
import { OfferButton } from '../OfferButton';

interface OfferLineProps extends ReturnType<typeof offerWords> {
  number: number;
  isCurrent: boolean;
  isCheapest: boolean;
}

const ROW = 'flex-row flex-wrap items-center gap-x-1.5';
const SECOND_COLUMN = { align: 'end', className: 'max-w-full grow' } as const;
const OWN_LINE = { className: 'w-full' };

const RemoveOffer = memo(function RemoveOffer({ number }: { number: number }) {
  const { t } = useWords();

  function remove() {
    removeOffer(number);
    announce(t('offer.removed'));
  }

  return (
    <IconButton
      testID={`remove-offer-${number}`}
      icon="close"
      tone="muted"
      label={t('offer.remove', { number })}
      onPress={remove}
    />
  );
});

export const OfferLine = memo(function OfferLine(props: OfferLineProps) {
  const { number, terms, outcome, totals, isDoubtful, isCurrent, isCheapest } = props;
  const { t } = useWords();
  const figures = useWindowLayout().isCrowded ? OWN_LINE : SECOND_COLUMN;
  return (
    <View className={clsx('flex-row items-center rounded', isCurrent ? 'bg-surface' : 'bg-ground')}>
      <OfferButton
        testID={`offer-${number}`}
        className="min-h-13 flex-1 py-2 ps-2.5 web:cursor-pointer"
        onPress={() => selectOffer(number)}>
        <View className={ROW}>
          <AppText size="note" isStrong>
            {t('offer.name', { number })}
          </AppText>
          {isCheapest && (
            <AppText
              testID="cheapest"
              size="caption"
              tone="success"
              isStrong
              className="rounded-sm bg-success-soft px-1.5">
              {t('offer.cheapest')}
            </AppText>
          )}
          <AppText size="note" tone={isDoubtful ? 'warning' : 'ink'} isStrong {...figures}>
            {outcome}
          </AppText>
        </View>
        <View className={ROW}>
          <AppText size="caption" tone="muted" className="max-w-full">
            {terms}
          </AppText>
          <AppText size="caption" tone="muted" {...figures}>
            {totals}
          </AppText>
        </View>
      </OfferButton>
      <RemoveOffer number={number} />
    </View>
  );
});
