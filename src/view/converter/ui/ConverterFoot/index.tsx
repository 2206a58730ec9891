import { router } from 'expo-router';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { AppText, Touchable } from '~/shared/ui';
import { RatesCredit } from '~/widget/refresh';
import { headerLayout } from '../../lib/headerLayout';

export function ConverterFoot() {
  const { t } = useWords();
  const { hasQuoteButton } = headerLayout(useWindowLayout());
  return (
    <>
      <Touchable
        testID={hasQuoteButton ? 'foot-quote' : 'open-quote'}
        className="mx-4 mt-3 min-h-11 justify-center rounded bg-surface px-4 active:bg-pressed"
        onPress={() => router.navigate('/quote')}>
        <AppText tone="accent-ink" align="center" isStrong>
          {t('quote.title')}
        </AppText>
      </Touchable>
      <RatesCredit />
    </>
  );
}
