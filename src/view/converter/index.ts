export { ConverterPage } from './ui/ConverterPage';
