import { useState } from 'react';
import { resetList } from '~/entity/converter';
import { showToast } from '~/shared/lib/toasts';
import { AppText, Button, Sheet } from '~/shared/ui';

export function ResetButton() {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  async function reset() {
    close();
    if (await resetList())
      showToast({ icon: 'checkmark-circle-outline', title: 'List restored to defaults' });
  }

  return (
    <>
      <Button
        testID="reset"
        variant="neutral"
        label="Reset list to defaults"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title="Reset your list?" onClose={close}>
          <AppText tone="muted" className="pb-2 text-center">
            The Gulf starter list replaces yours, with 100 QAR as the base. Your settings stay.
          </AppText>
          <Button testID="reset-confirm" variant="danger" label="Reset" onPress={reset} />
          <Button testID="reset-cancel" variant="neutral" label="Cancel" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
