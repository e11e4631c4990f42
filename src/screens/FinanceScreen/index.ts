export { FinanceScreen as default } from './FinanceScreen';
