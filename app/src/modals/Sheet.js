import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../components/ui';
import { spacing } from '../config/theme';
import { BaseSheet, SheetTitleRefContext } from './BaseSheet';

export function SheetHeader({ title, subtitle, action }) {
  const titleRef = useContext(SheetTitleRefContext);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text ref={titleRef} role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

/** A sheet as tall as its content, which scrolls when that exceeds the screen. */
export function Sheet({ isOpen, onClose, title, subtitle, headerAction, children }) {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <BaseSheet label={title} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          {title ? <SheetHeader title={title} subtitle={subtitle} action={headerAction} /> : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BaseSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
