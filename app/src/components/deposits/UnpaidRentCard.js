import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ChargeStatusBadge } from '../rent/ChargeStatusBadge';
import { ListRow, RowGroup } from '../ui';
import { StatementCard } from './StatementCard';

export function UnpaidRentCard({ statement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPeriod } = useFormatters();
  const count = statement.unpaidCharges.length;

  return (
    <StatementCard
      icon="home-clock-outline"
      tone="danger"
      title={t('moveOut.rent.title')}
      subtitle={count > 0 ? t('moveOut.rent.monthCount', { count }) : t('moveOut.rent.cleared')}
      amountMinor={statement.unpaidRentMinor}
      currency={space.currency}
    >
      {count > 0 && (
        <RowGroup variant="outlined">
          {statement.unpaidCharges.map((charge) => (
            <ListRow
              key={charge.id}
              title={formatPeriod(charge.period)}
              subtitle={formatMoney(charge.amountMinor, space.currency)}
              titleAccessory={<ChargeStatusBadge charge={charge} />}
              onPress={() =>
                navigation.navigate('ChargeDetail', { spaceId: space.id, chargeId: charge.id })
              }
              hasChevron
            />
          ))}
        </RowGroup>
      )}
    </StatementCard>
  );
}
