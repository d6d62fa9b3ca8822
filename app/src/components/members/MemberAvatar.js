import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Avatar, Text } from '../ui';

/** Returns `member` as an option of a FormPickerField. */
export function createMemberOption(currentSpace, member) {
  return {
    value: member.id,
    label: currentSpace.getMemberLabel(member.id),
    leading: <MemberAvatar member={member} size={28} />,
  };
}

/** A member's avatar and name over a `caption`, with an optional `trailing` control. */
export function MemberByline({ memberId, caption, trailing }) {
  const { getMember, getMemberName } = useCurrentSpace();
  return (
    <View style={styles.byline}>
      <MemberAvatar member={getMember(memberId)} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {getMemberName(memberId)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

/** Colours by member order, so that the members of one space differ and keep their colour. */
export function MemberAvatar({ member, size }) {
  return <Avatar name={member?.name ?? null} colorKey={member?.memberOrder} size={size} />;
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
