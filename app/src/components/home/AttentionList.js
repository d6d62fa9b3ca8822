import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button, IconTile, ListRow, RowGroup, Text } from '../ui';

const COLLAPSED_ITEM_COUNT = 3;

/** The whole row is the button, so the action is only drawn like one. */
function ActionLabel({ label }) {
  const styles = useStyles();
  return (
    <View style={styles.action}>
      <Text variant="labelStrong" color="primaryDark">
        {label}
      </Text>
    </View>
  );
}

function AttentionRow({ item }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={item.icon} tone={item.tone} size={40} />}
      title={item.title}
      subtitle={item.subtitle}
      trailing={item.actionLabel && <ActionLabel label={item.actionLabel} />}
      hasChevron={!item.actionLabel}
      isDense
      onPress={() => navigation.navigate(...item.route)}
    />
  );
}

/** `items` come from useAttentionItems. A long list starts collapsed. */
export function AttentionList({ items }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  if (items.length === 0) return null;

  return (
    <>
      <RowGroup>
        {visibleItems.map((item) => (
          <AttentionRow key={item.key} item={item} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          icon="chevron-down"
          label={t('home.attention.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sm,
    backgroundColor: colors.primarySoft,
  },
}));
