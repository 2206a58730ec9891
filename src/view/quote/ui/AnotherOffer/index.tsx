import { memo } from 'react';
import { addOffer } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { AppText, Icon } from '~/shared/ui';
import { OfferButton } from '../OfferButton';

export const AnotherOffer = memo(function AnotherOffer() {
  const { t } = useWords();
  return (
    <OfferButton
      testID="quote-another"
      className="min-h-13 flex-row items-center gap-1 rounded px-2 web:cursor-pointer"
      onPress={addOffer}>
      <Icon name="add" size="medium" tone="accent-ink" />
      <AppText tone="accent-ink" isStrong className="flex-1">
        {t('offer.another')}
      </AppText>
    </OfferButton>
  );
});
