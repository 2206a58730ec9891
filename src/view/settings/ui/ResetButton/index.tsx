import { useState } from 'react';
import { resetList } from '~/entity/converter';
import { useWords } from '~/shared/i18n';
import { showToast } from '~/shared/lib/feedback/toasts';
import { AppText, Button, Sheet } from '~/shared/ui';
import { showListAt } from '~/widget/board';

export function ResetButton() {
  const { t } = useWords();
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  async function reset() {
    close();
    showListAt('top');
    if (await resetList()) showToast({ icon: 'checkmark-circle-outline', title: t('reset.done') });
  }

  return (
    <>
      <Button
        testID="reset"
        variant="neutral"
        label={t('reset.button')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title={t('reset.question')} onClose={close}>
          <AppText tone="muted" align="center" className="pb-2">
            {t('reset.detail')}
          </AppText>
          <Button
            testID="reset-confirm"
            variant="danger"
            label={t('reset.confirm')}
            onPress={reset}
          />
          <Button testID="reset-cancel" variant="neutral" label={t('app.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
