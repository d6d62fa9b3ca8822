import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../ui';

export function AddExpenseButton({ spaceId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FloatingButton
      label={t('expenses.add')}
      onPress={() => navigation.navigate('AddExpense', { spaceId })}
    />
  );
}
