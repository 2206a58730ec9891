export {
  editAmount,
  groupedPrice,
  MAX_WHOLE_DIGITS,
  type Amount,
  type AmountKey,
  type Digit,
  type Refusal,
} from './lib/amount';
export { amountIn } from './lib/amountIn';
export { selectAfterAbsence, selectAmount, setAmount, swapBase } from './model/amountActions';
export {
  addCurrency,
  clearPendingScroll,
  forgetRemoval,
  moveCurrency,
  removeCurrency,
  resetList,
  undoRemoval,
} from './model/listActions';
export { getLineupLock, loadConverter } from './model/persistence';
export { getListedCodes, useConverter } from './model/useConverter';
