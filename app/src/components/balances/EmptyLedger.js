import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Button, EmptyState } from '../ui';

export function EmptyLedger() {
  const { t } = useTranslation();
  const { activeMembers, space } = useCurrentSpace();
  const navigation = useNavigation();
  const isAlone = activeMembers.length === 1;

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
          onPress={() => navigation.navigate('Members', { spaceId: space.id })}
        />
      )}
    </EmptyState>
  );
}
