import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Text } from '../ui';
import { MemberAvatar } from './MemberAvatar';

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

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
