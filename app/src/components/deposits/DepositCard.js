import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, Card, CardHeading, Divider, Icon, Text } from '../ui';
import { DepositFigures } from './DepositFigures';
import { useDepositStatus } from './useDepositStatus';

export function DepositCard({ deposit }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const navigation = useNavigation();
  const { id: spaceId, currency } = space;
  const { memberId } = deposit;
  const status = useDepositStatus(deposit, currency);

  return (
    <Card onPress={() => navigation.navigate('DepositDetail', { spaceId, memberId })}>
      <CardHeading
        leading={<MemberAvatar member={getMember(memberId)} />}
        title={getMemberLabel(memberId)}
        subtitle={status.text}
        subtitleColor={status.color}
        trailing={
          <>
            <View style={styles.caption}>
              <Text variant="caption" color="textSecondary" align="end">
                {t('deposits.held')}
              </Text>
              <Icon name="chevron-right" size={18} color="textSecondary" />
            </View>
            <Amount amountMinor={deposit.heldMinor} currency={currency} align="end" />
          </>
        }
      />
      <Divider />
      <DepositFigures deposit={deposit} currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center' },
});
