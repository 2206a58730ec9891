export { ConvertFromPage } from './ui/ConvertFromPage';
