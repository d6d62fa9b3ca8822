import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useQueuedExpenses } from '../../hooks/useQueuedExpenses';
import { Banner } from '../ui';

export function QueuedExpensesBanner({ spaceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queuedCount = useQueuedExpenses(spaceId).length;
  if (queuedCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={t('balances.queuedExpenses', { count: queuedCount })}
      actionLabel={t('balances.viewQueuedExpenses')}
      onAction={() => navigation.navigate('Expenses')}
    />
  );
}
