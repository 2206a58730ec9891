import type { CurrencyCode } from '~/entity/currency';
import type { SpokenAction } from '~/shared/lib/access/screenReader';

export interface ActionsButtonProps {
  code: CurrencyCode;
  actions: SpokenAction[];
}

/** On a phone the row itself offers its actions to screen readers. */
export const ActionsButton = (_props: ActionsButtonProps) => null;
