import { memo, useState } from 'react';
import { currencyName } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { Button, Sheet } from '~/shared/ui';
import type { ActionsButtonProps } from '.';

/** A browser has no screen-reader actions, so they sit behind a button that pointers pass through. */
export const ActionsButton = memo(function ActionsButton({ code, actions }: ActionsButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { t, language } = useWords();
  const name = currencyName(code, language);
  const close = () => setIsOpen(false);
  return (
    <>
      <button
        type="button"
        aria-label={t('row.actions', { name })}
        aria-haspopup="dialog"
        className="pointer-events-none absolute inset-y-0 end-0 w-row-handle rounded -outline-offset-2"
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={close}>
          {actions.map(({ label, run }) => (
            <Button
              key={label}
              label={label}
              variant="neutral"
              onPress={() => {
                close();
                run();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
});
