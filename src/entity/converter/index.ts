export { amountIn } from './lib/amountIn';
export {
  isBelowZero,
  isSumKey,
  MAX_NUMBERS,
  numberTyped,
  type SumKey,
  type SumRefusal,
} from './lib/entry';
export type { Step, Sum } from './lib/sum';
export { nameBase, pause, swapBase, typeKey } from './model/amountActions';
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
