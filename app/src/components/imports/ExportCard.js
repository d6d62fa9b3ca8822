import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { Card, IconTile, Text } from '../ui';

export function ExportCard({ icon, tone, title, description, children }) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
