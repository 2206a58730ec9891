import { useWords } from '~/shared/i18n';
import { AppText, Screen } from '~/shared/ui';
import { Board } from '~/widget/board';
import { WithKeypad } from '~/widget/keypad';
import { PullToRefresh, RatesCredit } from '~/widget/refresh';
import { ConverterHeader } from '../ConverterHeader';
import { ConverterKeypad } from '../ConverterKeypad';

export function ConverterPage() {
  const { t } = useWords();
  return (
    <Screen>
      <AppText role="heading" className="hidden web:sr-only web:flex">
        {t('app.title')}
      </AppText>
      <WithKeypad keypad={<ConverterKeypad />}>
        <ConverterHeader />
        <Board refreshControl={<PullToRefresh />} foot={<RatesCredit />} />
      </WithKeypad>
    </Screen>
  );
}
