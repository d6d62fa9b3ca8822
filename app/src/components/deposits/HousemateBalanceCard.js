import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Button } from '../ui';
import { StatementCard } from './StatementCard';

function getSubtitleKey({ netMinor, isOwn }) {
  if (netMinor === 0) return 'moveOut.balance.cleared';
  if (netMinor > 0) return isOwn ? 'moveOut.balance.ownGetsBack' : 'moveOut.balance.getsBack';
  return isOwn ? 'moveOut.balance.ownOwes' : 'moveOut.balance.owes';
}

export function HousemateBalanceCard({ statement: { memberId, netMinor } }) {
  const { t } = useTranslation();
  const { space, ownMember, getMemberName } = useCurrentSpace();
  const navigation = useNavigation();
  const subtitleKey = getSubtitleKey({ netMinor, isOwn: ownMember.id === memberId });

  return (
    <StatementCard
      icon="scale-balance"
      tone="warning"
      title={t('moveOut.balance.title')}
      subtitle={t(subtitleKey, { name: getMemberName(memberId) })}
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
