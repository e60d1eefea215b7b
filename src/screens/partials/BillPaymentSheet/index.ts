export {useBillPaymentSheet} from './useBillPaymentSheet';
