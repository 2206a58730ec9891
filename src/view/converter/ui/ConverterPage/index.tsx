import { useWords } from '~/shared/i18n';
import { AppText } from '~/shared/ui';
import { Board } from '~/widget/board';
import { KeypadScreen } from '~/widget/keypad';
import { PullToRefresh, RatesCredit } from '~/widget/refresh';
import { ConverterHeader } from '../ConverterHeader';
import { ConverterKeypad } from '../ConverterKeypad';

export function ConverterPage() {
  const { t } = useWords();
  return (
    <KeypadScreen keypad={<ConverterKeypad />}>
      <AppText role="heading" className="hidden web:sr-only web:flex">
        {t('app.title')}
      </AppText>
      <ConverterHeader />
      <Board refreshControl={<PullToRefresh />} foot={<RatesCredit />} />
    </KeypadScreen>
  );
}
