import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui';

/** For the member's own unpaid charge. */
export function UploadReceiptButton({ spaceId, charge, isSecondary = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labelsByStatus = {
    pending: t('receipts.upload'),
    rejected: t('receipts.uploadAgain'),
    submitted: t('receipts.replace'),
  };

  return (
    <Button
      label={labelsByStatus[charge.status]}
      icon="camera-outline"
      variant={isSecondary || charge.status === 'submitted' ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('ReceiptUpload', { spaceId, chargeId: charge.id })}
    />
  );
}
