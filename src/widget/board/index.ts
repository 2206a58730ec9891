export { copyNumber } from './model/copyNumber';
export { showListAt } from './model/pendingScroll';
export { chooseBase } from './model/rowActions';
export { Board } from './ui/Board';
