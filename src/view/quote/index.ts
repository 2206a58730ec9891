export { QuotePage } from './ui/QuotePage';
export { QuoteTargetPage } from './ui/QuoteTargetPage';
