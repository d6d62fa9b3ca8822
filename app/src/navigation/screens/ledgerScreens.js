import { ActivityScreen } from '../../screens/ActivityScreen';
import { BankDetailsScreen } from '../../screens/BankDetailsScreen';
import { RecordPaymentScreen } from '../../screens/RecordPaymentScreen';

export const LEDGER_SCREENS = {
  Activity: ActivityScreen,
  BankDetails: BankDetailsScreen,
  RecordPayment: RecordPaymentScreen,
};
