import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import type { AmountKey } from '~/entity/converter';
import { pressKey } from '../../model/pressKey';
import { KeySurface } from '../KeySurface';

// The erasing keys wait for the release, so a swipe from the screen's edge erases nothing.
const KINDS = {
  typing: { actsOn: 'landing', fillClassName: 'bg-raised' },
  erasing: { actsOn: 'release', fillClassName: 'bg-accent-soft' },
} as const;

interface KeyProps extends PropsWithChildren {
  name: AmountKey;
  label?: string;
  kind?: keyof typeof KINDS;
  isDisabled?: boolean;
}

export function Key({
  name,
  label = name,
  kind = 'typing',
  isDisabled = false,
  children,
}: KeyProps) {
  return (
    <KeySurface
      {...KINDS[kind]}
      testID={`key-${name}`}
      label={label}
      isDisabled={isDisabled}
      className={clsx(
        'min-h-11 flex-1 items-center justify-center rounded',
        isDisabled && 'opacity-40'
      )}
      onAct={() => pressKey(name)}>
      {children}
    </KeySurface>
  );
}
