import { countDaysAtHome } from '@hanjip/domain/residence';
import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui';
import { setRowsIncluded, setRowText, VALUE_FORMATTERS } from './splitDraft';
import { SplitRow } from './SplitRow';

/** With fewer rows than this, ticking each one is quicker than "Select everyone". */
const SELECT_ALL_MIN_ROW_COUNT = 7;

/** Explains why `member` has fewer days than the period, or returns null. */
function describeDays({ t, formatDate }, { member, period, dayCount }) {
  const awayDayCount = countDaysAtHome(member, period) - dayCount;
  if (dayCount > 0 && awayDayCount > 0) return t('split.awayDays', { count: awayDayCount });
  const { moveInDate, moveOutDate } = member;
  if (moveOutDate && moveOutDate < period.periodEndDate) {
    return t('split.movedOut', { date: formatDate(moveOutDate) });
  }
  if (moveInDate && moveInDate > period.periodStartDate) {
    return t('split.movedIn', { date: formatDate(moveInDate) });
  }
  return null;
}

/** The members of a split, each with their input and their share. Landlords come last. */
export function ParticipantList({ preview, isForEveryone, updateDraft }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { getMember, getMemberLabel } = useCurrentSpace();
  const { draft, mode, currency, rows } = preview;
  const { participantField } = mode;
  // A keystroke can change every row's share, so those follow after it is painted.
  const deferredPreview = useDeferredValue(preview);
  const hasSameInputs = deferredPreview.mode.participantField === participantField;
  const results = hasSameInputs ? deferredPreview : preview;

  const hasSteppers = participantField === 'weight';
  const hasCheckboxes = !hasSteppers && !isForEveryone;
  const isEveryoneIncluded = rows.every(({ isIncluded }) => isIncluded);
  const isLandlordRow = (row) => getMember(row.memberId).role === 'landlord';

  const setIncluded = useCallback(
    (memberIds, isIncluded) =>
      updateDraft((current) => setRowsIncluded(current, memberIds, isIncluded)),
    [updateDraft],
  );
  const setText = useCallback(
    (memberId, text) => updateDraft((current) => setRowText(current, memberId, text)),
    [updateDraft],
  );

  function getInputProps(row, name) {
    if (!participantField || !(row.isIncluded || hasSteppers)) return {};
    const isSameMember = ({ memberId }) => memberId === row.memberId;
    const { value } = hasSteppers ? row : (results.rows.find(isSameMember) ?? row);
    return {
      inputField: participantField,
      label: t(`split.inputLabels.${draft.splitMode}`, { name }),
      text: row.text,
      placeholder: VALUE_FORMATTERS[participantField](value, currency),
      currency,
      ...(hasSteppers && { weight: value, maxWeight: mode.maxWeight }),
    };
  }

  function getShareProps(row, member) {
    const share = results.shares.find(({ memberId }) => memberId === row.memberId);
    const shareText = share && formatMoney(share.shareMinor, results.currency);
    const statusText = row.isIncluded || share ? null : t('split.notIncluded');
    if (!participantField) return { caption: statusText, trailingText: shareText };

    const daysText =
      mode.hasPeriod &&
      describeDays({ t, formatDate }, { member, period: draft.period, dayCount: row.value });
    const captionParts = [statusText ?? (!mode.hasAmounts && shareText), daysText];
    return { caption: captionParts.filter(Boolean).join(' · ') };
  }

  function renderRow(row) {
    const member = getMember(row.memberId);
    const name = getMemberLabel(row.memberId);
    return (
      <SplitRow
        key={row.memberId}
        member={member}
        name={name}
        isIncluded={row.isIncluded}
        error={row.errorCode && t(`errors.${row.errorCode}`, { currency })}
        onToggle={hasCheckboxes ? setIncluded : undefined}
        onChangeText={setText}
        {...getInputProps(row, name)}
        {...getShareProps(row, member)}
      />
    );
  }

  return (
    <View>
      {hasCheckboxes && rows.length >= SELECT_ALL_MIN_ROW_COUNT && (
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
      {[...rows.filter((row) => !isLandlordRow(row)), ...rows.filter(isLandlordRow)].map(renderRow)}
    </View>
  );
}
