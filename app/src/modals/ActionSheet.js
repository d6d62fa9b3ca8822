import { StyleSheet, View } from 'react-native';

import { IconTile, ListRow } from '../components/ui';
import { spacing } from '../config/theme';
import { Sheet } from './Sheet';

/** A menu. Falsy entries of `actions` are skipped, so an entry can be `isManager && { … }`. */
export function ActionSheet({ isOpen, onClose, title, subtitle, actions, children }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      {children}
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.description}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            subtitle={action.description}
            isLeadingRequired
            leading={
              <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : action.tone} />
            }
            onPress={() => runAction(action)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
