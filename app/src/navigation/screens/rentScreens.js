import { ChargeDetailScreen } from '../../screens/ChargeDetailScreen';
import { ReceiptUploadScreen } from '../../screens/ReceiptUploadScreen';
import { TenancyFormScreen } from '../../screens/TenancyFormScreen';

export const RENT_SCREENS = {
  ChargeDetail: ChargeDetailScreen,
  ReceiptUpload: ReceiptUploadScreen,
  TenancyForm: TenancyFormScreen,
};
