import { AddExpenseScreen } from '../../screens/AddExpenseScreen';
import { EditExpenseScreen } from '../../screens/EditExpenseScreen';
import { EditQueuedExpenseScreen } from '../../screens/EditQueuedExpenseScreen';
import { ExpenseDetailScreen } from '../../screens/ExpenseDetailScreen';
import { ExpenseSearchScreen } from '../../screens/ExpenseSearchScreen';
import { SpaceScreen } from '../../screens/SpaceScreen';

export const LEAD_SCREENS = {
  Space: SpaceScreen,
  AddExpense: AddExpenseScreen,
  EditExpense: EditExpenseScreen,
  EditQueuedExpense: EditQueuedExpenseScreen,
  ExpenseDetail: ExpenseDetailScreen,
  ExpenseSearch: ExpenseSearchScreen,
};
