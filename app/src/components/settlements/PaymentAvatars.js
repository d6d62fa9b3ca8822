import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { MemberAvatar } from '../space/MemberAvatar';
import { Icon } from '../ui';

const AVATAR_SIZE = 32;

export function PaymentAvatars({ household, payment }) {
  return (
    <View style={styles.avatars}>
      <MemberAvatar member={household.getMember(payment.fromMemberId)} size={AVATAR_SIZE} />
      <Icon name="arrow-right" size={16} color="textSecondary" />
      <MemberAvatar member={household.getMember(payment.toMemberId)} size={AVATAR_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
