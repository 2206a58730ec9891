import { clsx } from 'clsx';
import { View } from 'react-native';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { AppText, Screen } from '~/shared/ui';
import { Board } from '~/widget/board';
import { PullToRefresh, RatesCredit } from '~/widget/refresh';
import { ConverterHeader } from '../ConverterHeader';
import { ConverterKeypad } from '../ConverterKeypad';

export function ConverterPage() {
  const { t } = useWords();
  const { hasSideKeypad } = useWindowLayout();
  return (
    <Screen>
      <AppText role="heading" className="hidden web:sr-only web:flex">
        {t('app.title')}
      </AppText>
      <View className={clsx('flex-1', hasSideKeypad && 'flex-row')}>
        <View className="flex-1">
          <ConverterHeader />
          <Board refreshControl={<PullToRefresh />} foot={<RatesCredit />} />
        </View>
        <ConverterKeypad />
      </View>
    </Screen>
  );
}
