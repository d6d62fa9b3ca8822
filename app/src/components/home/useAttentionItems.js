import { countDaysBetween } from '@hanjip/domain/dates';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useRejectedEntries } from '../../hooks/useOutboxEntries';
import { getEntryRoute } from '../../utils/outboxEntries';
import { isPhotoEntry } from '../../utils/outboxPhotos';
import { getTimeZoneDate } from '../../utils/deviceDate';

/** An item that version 1.0.0 cached has no `outstandingMinor`. */
export function getDueRentMinor(item) {
  return item.outstandingMinor ?? item.amountMinor;
}

function describeRentItem(item, { space, t, formatters }) {
  const amount = formatters.formatMoney(getDueRentMinor(item), space.currency);
  return {
    subtitle: t('home.attention.rentDetails', { name: space.name, amount }),
    route: ['Space', { spaceId: space.id, screen: 'Rent' }],
  };
}

function describeOverdueRent(item, context) {
  const { t, formatters } = context;
  return {
    ...describeRentItem(item, context),
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: t('home.attention.rentOverdue', { month: formatters.formatMonth(item.period) }),
  };
}

/** Counts the days on the device, because a cached item can be days old. */
function describeDueRent(item, context) {
  const { space, now, t } = context;
  const dayCount = countDaysBetween(getTimeZoneDate(now, space.timeZone), item.dueDate);
  if (dayCount < 0) return describeOverdueRent(item, context);

  const titlesByDayCount = [t('home.attention.rentDueToday'), t('home.attention.rentDueTomorrow')];
  return {
    ...describeRentItem(item, context),
    icon: 'calendar-clock',
    tone: 'warning',
    title: titlesByDayCount[dayCount] ?? t('home.attention.rentDue', { count: dayCount }),
  };
}

function getRejectionTitle({ resourceType, stored, operation: { request } }, { t, formatters }) {
  if (resourceType === 'settlement') {
    const amount = formatters.formatMoney(request.amountMinor, request.currency);
    return t('outbox.rejectedSettlement', { amount });
  }
  if (resourceType === 'expensePhoto') return t('outbox.rejectedPhoto');
  if (stored) return t('outbox.rejectedChange', { title: stored.title });
  return t('home.attention.expenseRejected', { title: request.title });
}

const DESCRIBERS_BY_TYPE = {
  rent_due: describeDueRent,
  rent_overdue: describeOverdueRent,
  rent_rejected: (item, context) => ({
    ...describeRentItem(item, context),
    icon: 'file-alert-outline',
    tone: 'danger',
    title: context.t('home.attention.rentRejected', {
      month: context.formatters.formatMonth(item.period),
    }),
  }),
  receipts_to_review: ({ spaceId, chargeId, receiptCount }, { t }) => ({
    icon: 'file-check-outline',
    tone: 'info',
    title: t('home.attention.receiptsToReview', { count: receiptCount }),
    actionLabel: t('home.attention.review'),
    route: ['ChargeDetail', { spaceId, chargeId }],
  }),
  rent_not_set: ({ spaceId, memberId, tenantCount }, { t }) => ({
    icon: 'account-cash-outline',
    tone: 'warning',
    title: t('home.attention.rentNotSet', { count: tenantCount }),
    route:
      tenantCount === 1
        ? ['TenancyForm', { spaceId, memberId }]
        : ['Space', { spaceId, screen: 'Rent' }],
  }),
  bill_amount_needed: ({ spaceId, billId, title, period }, { space, t, formatters }) => ({
    icon: 'pencil-outline',
    tone: 'warning',
    title: t('home.attention.billAmountNeeded', { title }),
    subtitle: t('home.attention.billDetails', {
      name: space.name,
      month: formatters.formatMonth(period),
    }),
    route: ['BillAmount', { spaceId, billId, period }],
  }),
  bill_paused: ({ spaceId, billId, title }, { t }) => ({
    icon: 'pause-circle-outline',
    tone: 'warning',
    title: t('home.attention.billPaused', { title }),
    route: ['BillDetail', { spaceId, billId }],
  }),
  entry_rejected: ({ entry }, context) => ({
    icon: 'cloud-alert-outline',
    tone: 'danger',
    title: getRejectionTitle(entry, context),
    route: getEntryRoute(entry),
  }),
};

/**
 * Returns `{ key, icon, tone, title, subtitle, actionLabel?, route }` for each of `items`. An item of
 * a type that a newer server added, or of a space that the user has left, is omitted. A refused
 * expense or settlement outlasts its space, because it stays until the user discards it.
 */
function describeAttentionItems(items, { spaces, now, t, formatters }) {
  return items.flatMap((item) => {
    const describeItem = DESCRIBERS_BY_TYPE[item.type];
    const space = spaces.find(({ id }) => id === item.spaceId);
    const isRelevant =
      Boolean(space) || (item.type === 'entry_rejected' && !isPhotoEntry(item.entry));
    if (!describeItem || !isRelevant) return [];

    const resourceId = item.chargeId ?? item.billId ?? item.entry?.id ?? space.id;
    const key = [item.type, resourceId, item.period].join(':');
    return { key, subtitle: space?.name, ...describeItem(item, { space, now, t, formatters }) };
  });
}

/** Describes the server's attention items, and the outbox entries that the server refused. */
export function useAttentionItems({ spaces, attentionItems }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useCurrentTime();
  const rejectedItems = useRejectedEntries().map((entry) => ({
    type: 'entry_rejected',
    spaceId: entry.spaceId,
    entry,
  }));

  // These come first, because a collapsed list must not hide money that was not saved.
  const items = [...rejectedItems, ...attentionItems];
  return describeAttentionItems(items, { spaces, now, t, formatters });
}
