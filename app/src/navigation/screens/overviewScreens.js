import { DepositDetailScreen } from '../../screens/DepositDetailScreen';
import { DepositEntryFormScreen } from '../../screens/DepositEntryFormScreen';
import { DepositsScreen } from '../../screens/DepositsScreen';
import { MoveOutScreen } from '../../screens/MoveOutScreen';

export const OVERVIEW_SCREENS = {
  Deposits: DepositsScreen,
  DepositDetail: DepositDetailScreen,
  DepositEntryForm: DepositEntryFormScreen,
  MoveOut: MoveOutScreen,
};
