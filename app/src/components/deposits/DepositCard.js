import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDepositStatus } from '../../hooks/useDepositStatus';
import { MemberAvatar } from '../space/MemberAvatar';
import { Amount, Card, CardHeading, Divider, Icon, Text } from '../ui';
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
