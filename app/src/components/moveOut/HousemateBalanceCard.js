import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui';
import { StatementCard } from './StatementCard';

function getSubtitleKey({ netMinor, isOwn }) {
  if (netMinor === 0) return 'moveOut.balance.cleared';
  if (netMinor > 0) return isOwn ? 'moveOut.balance.ownGetsBack' : 'moveOut.balance.getsBack';
  return isOwn ? 'moveOut.balance.ownOwes' : 'moveOut.balance.owes';
}

export function HousemateBalanceCard({ statement: { memberId, netMinor }, household }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, ownMember } = household;
  const subtitleKey = getSubtitleKey({ netMinor, isOwn: ownMember.id === memberId });

  return (
    <StatementCard
      icon="scale-balance"
      tone="warning"
      title={t('moveOut.balance.title')}
      subtitle={t(subtitleKey, { name: household.getMemberName(memberId) })}
      amountMinor={Math.abs(netMinor)}
      currency={space.currency}
    >
      {netMinor !== 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('moveOut.balance.settle')}
          onPress={() => navigation.push('Space', { spaceId: space.id, screen: 'Balances' })}
        />
      )}
    </StatementCard>
  );
}
