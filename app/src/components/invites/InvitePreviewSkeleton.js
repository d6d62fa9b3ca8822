import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { SkeletonBlock, SkeletonGroup, SkeletonRows } from '../skeletons';
import { Card } from '../ui';

export function InvitePreviewSkeleton() {
  return (
    <SkeletonGroup>
      <Card variant="tinted">
        <View style={styles.heading}>
          <SkeletonBlock width={72} height={72} radius={radii.xl} />
          <SkeletonBlock width={150} height={20} />
          <SkeletonBlock width={110} />
        </View>
        <SkeletonRows rowCount={2} leading="none" hasTrailing />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
