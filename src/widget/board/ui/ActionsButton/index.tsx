import type { CurrencyCode } from '~/entity/currency';
import type { Translate } from '~/shared/i18n';
import type { SpokenAction } from '~/shared/lib/screenReader';

export interface ActionsButtonProps {
  code: CurrencyCode;
  getActions: (code: CurrencyCode, t: Translate) => SpokenAction[];
}

/** On a phone the row itself offers its actions to screen readers. */
export const ActionsButton = (_props: ActionsButtonProps) => null;
