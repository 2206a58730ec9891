export { showListAt } from './model/pendingScroll';
export { swapRow } from './model/rowActions';
export { Board } from './ui/Board';
