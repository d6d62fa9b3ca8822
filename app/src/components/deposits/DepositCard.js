import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDepositStatus } from '../../hooks/useDepositStatus';
import { CardHeading } from '../home/CardHeading';
import { MemberAvatar } from '../space/MemberAvatar';
import { Amount, Card, Divider, Text } from '../ui';
import { DepositFigures } from './DepositFigures';

export function DepositCard({ deposit, household }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: spaceId, currency } = household.space;
  const { memberId } = deposit;
  const status = useDepositStatus(deposit, currency);

  return (
    <Card onPress={() => navigation.navigate('DepositDetail', { spaceId, memberId })}>
      <CardHeading
        leading={<MemberAvatar member={household.getMember(memberId)} />}
        title={household.getMemberLabel(memberId)}
        subtitle={status.text}
        subtitleColor={status.color}
        trailing={
          <>
            <Text variant="caption" color="textSecondary" align="end">
              {t('deposits.held')}
            </Text>
            <Amount amountMinor={deposit.heldMinor} currency={currency} align="end" />
          </>
        }
      />
      <Divider />
      <DepositFigures deposit={deposit} currency={currency} />
    </Card>
  );
}
