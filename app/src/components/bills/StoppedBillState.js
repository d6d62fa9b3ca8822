import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

export function StoppedBillState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="bills"
      title={t('bills.missingTitle')}
      message={t('bills.missingMessage')}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
    />
  );
}
