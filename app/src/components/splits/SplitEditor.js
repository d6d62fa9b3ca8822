import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useUsualSplitQuery } from '../../queries/expenses';
import { Button, SegmentedControl } from '../ui';
import { SplitRow } from './SplitRow';
import { createSplitRows, setRowsIncluded } from './splitRows';
import { useSplitPreview } from './useSplitPreview';

/** With fewer rows than this, ticking each one is quicker than "Select everyone". */
const SELECT_ALL_MIN_ROW_COUNT = 7;

const EDITABLE_SPLIT_MODES = ['equal', 'percent', 'custom'];

/** Applies the last percentage split of the space, if it has one. */
function UsualSplitButton({ form }) {
  const { t } = useTranslation();
  const { space, members, activeMembers } = useCurrentSpace();
  const participants = useUsualSplitQuery(space.id).data?.participants ?? [];
  const isApplicable = participants.every(({ memberId }) =>
    activeMembers.some((member) => member.id === memberId),
  );
  if (participants.length === 0 || !isApplicable) return null;

  function applyUsualSplit() {
    const split = { splitMode: 'percent', participants };
    form.setFieldValue('splitMode', split.splitMode);
    form.setFieldValue(
      'participants',
      createSplitRows({ members, currency: space.currency, split }),
    );
  }

  return (
    <Button
      variant="text"
      size="small"
      icon="history"
      label={t('split.usual')}
      onPress={applyUsualSplit}
    />
  );
}

/** Edits the `splitMode` and `participants` (split rows) of `form`. */
export function SplitEditor({ form, splitModes = EDITABLE_SPLIT_MODES }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberLabel } = useCurrentSpace();
  const { currency } = space;
  const { rows, splitMode, participants } = useSplitPreview(form, currency);
  const participantsByMemberId = new Map(participants.map((entry) => [entry.memberId, entry]));
  const isEveryoneIncluded = participants.length === rows.length;
  const isLandlordRow = (row) => getMember(row.memberId).role === 'landlord';
  const displayedRows = [
    ...rows.filter((row) => !isLandlordRow(row)),
    ...rows.filter(isLandlordRow),
  ];

  const setIncluded = useCallback(
    (memberIds, isIncluded) =>
      form.setFieldValue('participants', (current) =>
        setRowsIncluded(current, memberIds, isIncluded),
      ),
    [form],
  );
  const updateRow = useCallback(
    (memberId, changes) =>
      form.setFieldValue('participants', (current) =>
        current.map((row) => (row.memberId === memberId ? { ...row, ...changes } : row)),
      ),
    [form],
  );

  return (
    <View style={styles.editor}>
      <SegmentedControl
        label={t('split.label')}
        options={splitModes.map((mode) => ({ value: mode, label: t(`split.modes.${mode}`) }))}
        value={splitMode}
        onChange={(mode) => form.setFieldValue('splitMode', mode)}
      />
      {rows.length >= SELECT_ALL_MIN_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={isEveryoneIncluded ? t('split.selectNone') : t('split.selectAll')}
          onPress={() =>
            setIncluded(
              rows.map((row) => row.memberId),
              !isEveryoneIncluded,
            )
          }
        />
      )}
      <View>
        {displayedRows.map(({ memberId, isIncluded, percentText, shareText }) => (
          <SplitRow
            key={memberId}
            member={getMember(memberId)}
            name={getMemberLabel(memberId)}
            currency={currency}
            splitMode={splitMode}
            isIncluded={isIncluded}
            text={splitMode === 'percent' ? percentText : shareText}
            shareMinor={participantsByMemberId.get(memberId)?.shareMinor}
            errorCode={participantsByMemberId.get(memberId)?.errorCode}
            onToggle={setIncluded}
            onChangeText={updateRow}
          />
        ))}
      </View>
      <UsualSplitButton form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});
