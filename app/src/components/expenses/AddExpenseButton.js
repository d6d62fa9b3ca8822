import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePrefetchExpenseSuggestions } from '../../queries/expenseSuggestions';
import { FloatingButton } from '../ui';
import { useTripConversion } from './useTripConversion';

/** Its props are the route params of AddExpense. */
export function AddExpenseButton(params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePrefetchExpenseSuggestions(params.spaceId);
  // Reads the stored value before the form opens, which takes its initial values once.
  useTripConversion(params.spaceId);

  return (
    <FloatingButton
      label={t('expenses.add')}
      onPress={() => navigation.navigate('AddExpense', params)}
    />
  );
}
