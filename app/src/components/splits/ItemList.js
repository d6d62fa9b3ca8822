import { MAX_ITEM_COUNT, MAX_ITEM_TITLE_LENGTH } from '@hanjip/domain/schemas/expenseSchemas';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button, Chip, FieldError, IconButton, Text, TextField } from '../ui';
import { getItemPlaceholder } from './evaluateSplit';
import { createItemDraft } from './splitDraft';
import { AmountInput } from './splitInputs';

const ItemMembers = memo(function ItemMembers({ itemKey, itemName, memberIds, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { members, getMemberLabel } = useCurrentSpace();

  function renderChip({ id }) {
    const isSelected = memberIds.includes(id);
    const name = getMemberLabel(id);
    const nextIds = isSelected ? memberIds.filter((otherId) => otherId !== id) : [...memberIds, id];
    return (
      <Chip
        key={id}
        role="checkbox"
        aria-label={t('split.itemMember', { item: itemName, name })}
        label={name}
        icon={isSelected ? 'check' : 'plus'}
        isSelected={isSelected}
        onPress={() => onChange(itemKey, { memberIds: nextIds })}
      />
    );
  }

  const offeredMembers = members.filter(({ id, leftAt }) => !leftAt || memberIds.includes(id));
  return (
    <View style={styles.chips}>
      {offeredMembers.filter(({ role }) => role !== 'landlord').map(renderChip)}
      {offeredMembers.filter(({ role }) => role === 'landlord').map(renderChip)}
    </View>
  );
});

const ItemCard = memo(function ItemCard({ item, index, currency, errorCode, onChange, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const itemName = getItemPlaceholder(index);
  // An amount that is still to be typed is not an error yet.
  const hasError = Boolean(errorCode) && item.amountText !== '';

  return (
    <View style={styles.card}>
      <View style={styles.line}>
        <TextField
          label={itemName}
          isLabelHidden
          size="small"
          align="start"
          value={item.title}
          placeholder={itemName}
          maxLength={MAX_ITEM_TITLE_LENGTH}
          onChangeText={(title) => onChange(item.key, { title })}
          style={styles.grow}
        />
        <AmountInput
          label={t('split.itemAmount', { item: itemName })}
          text={item.amountText}
          placeholder="0"
          currency={currency}
          onChangeText={(amountText) => onChange(item.key, { amountText })}
          style={styles.grow}
        />
        <IconButton
          icon="close"
          variant="plain"
          label={t('split.removeItem', { item: itemName })}
          onPress={() => onRemove(item.key)}
          style={styles.removeButton}
        />
      </View>
      {hasError && <FieldError message={t(`errors.${errorCode}`, { currency })} />}
      <ItemMembers
        itemKey={item.key}
        itemName={itemName}
        memberIds={item.memberIds}
        onChange={onChange}
      />
    </View>
  );
});

export function addItem(draft) {
  return { ...draft, items: [...draft.items, createItemDraft()] };
}

/** The items of a receipt, each with its own people, and what they leave for the participants. */
export function ItemList({ preview, updateDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { draft, items, currency, restMinor } = preview;

  const changeItem = useCallback(
    (key, changes) =>
      updateDraft((current) => ({
        ...current,
        items: current.items.map((item) => (item.key === key ? { ...item, ...changes } : item)),
      })),
    [updateDraft],
  );
  const removeItem = useCallback(
    (key) =>
      updateDraft((current) => ({
        ...current,
        items: current.items.filter((item) => item.key !== key),
      })),
    [updateDraft],
  );

  return (
    <>
      {draft.items.map((item, index) => (
        <ItemCard
          key={item.key}
          item={item}
          index={index}
          currency={currency}
          errorCode={items.find(({ key }) => key === item.key)?.errorCode}
          onChange={changeItem}
          onRemove={removeItem}
        />
      ))}
      <View style={styles.footer}>
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('split.addItem')}
          isDisabled={draft.items.length >= MAX_ITEM_COUNT}
          onPress={() => updateDraft(addItem)}
          style={styles.addButton}
        />
        <Text variant="caption" color="textSecondary" align="end" style={styles.grow}>
          {t('split.restShared', { amount: formatMoney(Math.max(restMinor, 0), currency) })}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
  removeButton: { marginHorizontal: -spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  grow: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  addButton: { paddingHorizontal: spacing.xs },
}));
