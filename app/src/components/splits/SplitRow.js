import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { MemberAvatar } from '../members/MemberAvatar';
import { Badge, Checkbox, FieldError, Text } from '../ui';

/**
 * One member of a split or of several payers. `children` is the member's input or share.
 *
 * @param caption An element below the member's name.
 * @param onToggle `(memberIds, isIncluded)`. Without it the row has no checkbox.
 */
export function SplitRow({
  memberId,
  caption,
  isIncluded,
  errorCode,
  currency,
  onToggle,
  children,
}) {
  const { t } = useTranslation();
  const { getMember, getMemberLabel } = useCurrentSpace();
  const isLargeText = useIsLargeText();
  const member = getMember(memberId);
  const name = getMemberLabel(memberId);

  const memberSummary = (
    <View style={styles.memberSummary}>
      {!isLargeText && <MemberAvatar member={member} size={36} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {caption}
        {member.leftAt && <Badge label={t('split.hasLeft')} tone="warning" />}
      </View>
    </View>
  );

  return (
    <View>
      <View style={[styles.row, isLargeText && styles.wrappingRow]}>
        {onToggle ? (
          <Checkbox
            label={name}
            isChecked={isIncluded}
            onChange={(isChecked) => onToggle([member.id], isChecked)}
            style={[styles.checkbox, isLargeText && styles.wideCheckbox]}
          >
            {memberSummary}
          </Checkbox>
        ) : (
          memberSummary
        )}
        {children}
      </View>
      {errorCode && <FieldError message={t(`errors.${errorCode}`, { currency })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52 },
  checkbox: { flex: 1 },
  // An input or share that would leave the name less than this basis moves below it.
  wideCheckbox: { flexBasis: '42%' },
  wrappingRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: spacing.sm,
  },
  memberSummary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, paddingVertical: spacing.xs },
});
