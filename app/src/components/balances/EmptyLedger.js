import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../ui';

export function EmptyLedger({ household }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAlone = household.activeMembers.length === 1;

  return (
    <EmptyState
      illustration="balances"
      title={t('balances.emptyTitle')}
      message={isAlone ? t('balances.emptyAloneMessage') : t('balances.emptyMessage')}
      isCompact
    >
      {isAlone && (
        <Button
          label={t('balances.addPeople')}
          icon="account-plus-outline"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Members', { spaceId: household.space.id })}
        />
      )}
    </EmptyState>
  );
}
