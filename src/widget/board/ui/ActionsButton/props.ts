import type { CurrencyCode } from '~/entity/currency';
import type { RowAction } from '../../model/rowActions';

export interface ActionsButtonProps {
  code: CurrencyCode;
  actions: RowAction[];
}
