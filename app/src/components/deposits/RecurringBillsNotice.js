import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBillsQuery } from '../../queries/bills';
import { isBilledAfter } from '../../utils/bills';
import { IconTile, ListRow, RowGroup } from '../ui';

/** An end date stops the rent only: a recurring bill keeps its participants until it is edited. */
export function RecurringBillsNotice({ spaceId, memberId, endDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: bills = [] } = useBillsQuery(spaceId);
  if (!bills.some((bill) => isBilledAfter(bill, memberId, endDate))) return null;

  return (
    <RowGroup>
      <ListRow
        title={t('moveOut.bills.title')}
        subtitle={t('moveOut.bills.hint')}
        leading={<IconTile icon="repeat" tone="warning" />}
        onPress={() => navigation.navigate('Bills', { spaceId })}
        hasChevron
      />
    </RowGroup>
  );
}
