export { MAX_WHOLE_DIGITS, type AmountKey, type Digit, type Refusal } from './lib/amount';
export { amountIn } from './lib/amountIn';
export { selectAmount, swapBase, typeKey } from './model/amountActions';
export {
  addCurrency,
  clearPendingScroll,
  forgetRemoval,
  isListed,
  moveCurrency,
  removeCurrency,
  resetList,
  undoRemoval,
} from './model/listActions';
export { loadConverter } from './model/persistence';
export { getListedCodes, useConverter } from './model/useConverter';
