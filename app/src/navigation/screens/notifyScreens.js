import { AddBillScreen } from '../../screens/AddBillScreen';
import { BillAmountScreen } from '../../screens/BillAmountScreen';
import { BillDetailScreen } from '../../screens/BillDetailScreen';
import { BillsScreen } from '../../screens/BillsScreen';
import { EditBillScreen } from '../../screens/EditBillScreen';
import { InboxScreen } from '../../screens/InboxScreen';

export const NOTIFY_SCREENS = {
  Inbox: InboxScreen,
  Bills: BillsScreen,
  BillDetail: BillDetailScreen,
  AddBill: AddBillScreen,
  EditBill: EditBillScreen,
  BillAmount: BillAmountScreen,
};
