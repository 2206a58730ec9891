export { showListAt } from './model/pendingScroll';
export { Board } from './ui/Board';
