export { Board } from './ui/Board';
