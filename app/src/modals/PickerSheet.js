import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Icon, ListRow, TextField } from '../components/ui';
import { radii, spacing } from '../config/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { BaseSheet } from './BaseSheet';
import { Sheet, SheetHeader } from './Sheet';

// A fixed height keeps the search field still while the result count changes.
const SEARCH_SNAP_POINTS = ['100%'];

function filterOptions(options, searchText) {
  const searchTerm = searchText.trim().toLowerCase();
  return options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );
}

function OptionRow({ option, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      trailing={isSelected && <Icon name="check-circle" color="primaryDark" />}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    />
  );
}

function SearchableOptions({ title, options, renderOption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <View style={styles.searchHeader}>
        <SheetHeader title={title} />
        <TextField
          label={t('common.search')}
          isLabelHidden
          placeholder={t('common.search')}
          icon="magnify"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <BottomSheetFlatList
        data={filterOptions(options, searchText)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        ListEmptyComponent={
          <EmptyState illustration="search" title={t('common.noResults')} isCompact />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: insets.bottom + spacing.xl,
        }}
      />
    </>
  );
}

export function PickerSheet({
  isOpen,
  onClose,
  title,
  options,
  value,
  onSelect,
  isSearchable = false,
}) {
  if (!isOpen) return null;

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  function renderOption(option) {
    return (
      <OptionRow
        key={String(option.value)}
        option={option}
        isSelected={option.value === value}
        onPress={() => selectOption(option)}
      />
    );
  }

  if (isSearchable) {
    return (
      <BaseSheet
        label={title}
        onClose={onClose}
        snapPoints={SEARCH_SNAP_POINTS}
        enableDynamicSizing={false}
      >
        <SearchableOptions title={title} options={options} renderOption={renderOption} />
      </BaseSheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={title}>
      <View role="radiogroup">{options.map(renderOption)}</View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  searchHeader: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  option: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.md },
  selectedOption: { backgroundColor: colors.primarySoft },
}));
