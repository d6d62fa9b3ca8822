import { getHeldChangeMinor } from '@hanjip/domain/deposits';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useWording } from '../../hooks/useFormatters';
import { joinParts } from '../../utils/writingDirection';
import { Amount, IconTile, ListRow, Text } from '../ui';

const ICON_TILES_BY_TYPE = {
  paid: { icon: 'cash-plus', tone: 'success' },
  deduction: { icon: 'cash-minus', tone: 'orange' },
  refund: { icon: 'cash-refund', tone: 'info' },
};

/** Every entry of `deposit`, including deleted ones, newest first. */
export function listDepositHistory({ entries, deletedEntries }) {
  return [...entries, ...deletedEntries].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
}

/** Returns one sentence for each correction of `entry`, and one for its deletion. */
function listChangeTexts({ entry, currency, getMemberName }, wording) {
  const { t, formatMoney, formatDate, formatDateTime } = wording;
  const texts = entry.corrections.map(({ correctedByMemberId, correctedAt, previous }) =>
    t('deposits.correctedBy', {
      name: getMemberName(correctedByMemberId),
      time: formatDateTime(correctedAt),
      details: joinParts(
        t(`deposits.types.${previous.type}`),
        formatMoney(previous.amountMinor, currency),
        formatDate(previous.date),
        previous.note,
      ),
    }),
  );
  if (!entry.deletedAt) return texts;
  const name = getMemberName(entry.deletedByMemberId);
  return [...texts, t('deposits.deletedBy', { name, time: formatDateTime(entry.deletedAt) })];
}

export function DepositEntryRow({ entry, currency, getMemberName, onPress }) {
  const wording = useWording();
  const { t, formatFullDate } = wording;
  const isDeleted = Boolean(entry.deletedAt);
  const iconTile = isDeleted
    ? { icon: 'trash-can-outline', tone: 'neutral' }
    : ICON_TILES_BY_TYPE[entry.type];
  const color = entry.type === 'paid' ? 'primaryDark' : 'text';

  return (
    <View>
      <ListRow
        title={entry.isRentPayment ? t('deposits.usedForRent') : t(`deposits.types.${entry.type}`)}
        subtitle={formatFullDate(entry.date)}
        leading={<IconTile {...iconTile} />}
        trailing={
          <Amount
            amountMinor={getHeldChangeMinor(entry)}
            currency={currency}
            color={isDeleted ? 'textSecondary' : color}
            isSigned
            style={isDeleted && styles.deleted}
          />
        }
        onPress={onPress}
      >
        {entry.note ? <Text variant="caption">{entry.note}</Text> : null}
      </ListRow>
      {listChangeTexts({ entry, currency, getMemberName }, wording).map((text, index) => (
        <Text key={index} variant="small" color="warning" style={styles.change}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { paddingBottom: spacing.md },
  deleted: { textDecorationLine: 'line-through' },
});
