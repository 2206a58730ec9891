export { amountIn } from './lib/amountIn';
export { selectAmount, swapBase, typeKey } from './model/amountActions';
export {
  addCurrency,
  forgetRemoval,
  moveCurrency,
  removeCurrency,
  resetList,
  undoRemoval,
} from './model/listActions';
export { getLineupLock, loadConverter } from './model/persistence';
export { getListedCodes, useConverter } from './model/useConverter';
