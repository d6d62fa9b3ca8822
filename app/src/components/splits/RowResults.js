import { countDaysAtHome } from '@hanjip/domain/residence';
import { createContext, memo, useContext, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { TextSlot } from '../ui/Text';
import { VALUE_FORMATTERS } from './splitDraft';

// A keystroke can change the result of every row. Results bypass the rows through this context, so
// that only the texts that show them render again.
const RowResultsContext = createContext(null);

const MemoizedTextSlot = memo(TextSlot);

/** Explains why `member` has fewer days than the period, or returns null. */
function describeDays({ t, formatDate }, { member, period, dayCount }) {
  const awayDayCount = countDaysAtHome(member, period) - dayCount;
  if (dayCount > 0 && awayDayCount > 0) return t('split.awayDays', { count: awayDayCount });
  const { moveInDate, moveOutDate } = member;
  if (moveOutDate && moveOutDate < period.periodEndDate) {
    return t('split.movedOut', { date: formatDate(moveOutDate) });
  }
  if (moveInDate && moveInDate > period.periodStartDate && !member.isAwaitingMoveIn) {
    return t('split.movedIn', { date: formatDate(moveInDate) });
  }
  return null;
}

function describeExclusion({ t, formatDate }, { isAwaitingMoveIn, moveInDate }) {
  if (isAwaitingMoveIn) return t('members.movesInOn', { date: formatDate(moveInDate) });
  return t('split.notIncluded');
}

/** Returns the row's `shareText`, its `caption`, and the `placeholder` of its input. */
function describeRow(row, { preview, member, t, formatters }) {
  const { draft, mode, currency, shares } = preview;
  const { participantField } = mode;
  const share = shares.find(({ memberId }) => memberId === row.memberId);
  const isShareInInput = participantField === 'shareMinor';
  const shareText = share && !isShareInInput && formatters.formatMoney(share.shareMinor, currency);
  const statusText =
    row.isIncluded || share ? null : describeExclusion({ t, ...formatters }, member);
  if (!participantField) return { shareText, caption: statusText };

  const daysText =
    mode.hasPeriod &&
    describeDays({ t, ...formatters }, { member, period: draft.period, dayCount: row.value });
  return {
    caption: [statusText ?? shareText, daysText].filter(Boolean).join(' · '),
    placeholder: VALUE_FORMATTERS[participantField](row.value, currency),
  };
}

/** Provides the results of `preview`, which follow after a keystroke is painted. */
export function RowResultsProvider({ preview: latestPreview, children }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { getMember } = useCurrentSpace();
  const deferredPreview = useDeferredValue(latestPreview);
  const hasSameMode = deferredPreview.draft.splitMode === latestPreview.draft.splitMode;
  const preview = hasSameMode ? deferredPreview : latestPreview;

  const resultsByMemberId = useMemo(
    () =>
      new Map(
        preview.rows.map((row) => [
          row.memberId,
          describeRow(row, { preview, member: getMember(row.memberId), t, formatters }),
        ]),
      ),
    [preview, getMember, t, formatters],
  );
  return <RowResultsContext value={resultsByMemberId}>{children}</RowResultsContext>;
}

/** A member who has just joined has no result until the deferred render. */
export function useRowResult(memberId) {
  return useContext(RowResultsContext).get(memberId) ?? {};
}

export function RowCaption({ memberId }) {
  const { caption } = useRowResult(memberId);
  return <MemoizedTextSlot content={caption} variant="caption" color="textSecondary" />;
}

export function RowShare({ memberId }) {
  const { shareText } = useRowResult(memberId);
  return <MemoizedTextSlot content={shareText} variant="bodyStrong" isNumeric />;
}
