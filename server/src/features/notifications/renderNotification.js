import { createFormatters } from '@hanjip/domain/formatting';
import { buildDisplayNames } from '@hanjip/domain/memberNames';
import { translate } from '../../i18n/translate.js';
import { listMembersOfSpaces } from '../members/memberQueries.js';

// Push services limit a payload to 4 kB, and an announcement can be longer than that.
const MAX_EXCERPT_LENGTH = 140;

function createExcerpt(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** Returns the i18next context, for a type that has more than one wording. */
function getTranslationContext({ type, params, memberId, actorMemberId }) {
  switch (type) {
    case 'expense_added':
      if (params.isRefund) return 'refund';
      return actorMemberId === null ? 'recurring' : undefined;
    case 'settlement_recorded':
    case 'settlement_undone':
      return memberId === params.toMemberId ? 'received' : 'sent';
    case 'member_joined':
      if (params.claimedMemberId) return 'claim';
      return params.canMerge ? 'mergeable' : undefined;
    case 'manager_assigned':
      return params.needsRentAccountConfirmation ? 'rentAccount' : undefined;
    case 'maintenance_updated':
      return params.status;
    case 'bill_due_soon':
      return params.amountMinor === null ? 'variable' : undefined;
    case 'bill_paused':
      return params.reason;
    case 'receipt_submitted':
      return params.method;
    case 'receipt_verified':
      return params.outstandingMinor > 0 ? 'partial' : undefined;
    case 'rent_payment_undone':
      return params.period ? undefined : 'unnamed';
    case 'rent_charge_changed':
      return params.change;
    case 'rent_overdue':
      return params.chargeCount ? 'several' : undefined;
    case 'lease_ending':
      return memberId === params.memberId ? 'own' : undefined;
    case 'move_out_settled':
      if (params.amountMinor === 0) return 'even';
      return params.isOwed ? 'owed' : undefined;
    default:
      return undefined;
  }
}

/** Returns the `{ title, body }` of a notification row in `language`, for both inbox and push. */
export function renderNotification(notification, language) {
  const { type, params } = notification;
  const { formatDate, formatMoney, formatPeriod } = createFormatters(language);
  const formerMember = translate(language, 'formerMember');
  const values = {
    context: getTranslationContext(notification),
    spaceName: notification.spaceName,
    actorName: notification.actorName ?? formerMember,
    memberName: notification.memberName ?? formerMember,
    claimedName: notification.claimedName ?? formerMember,
    sourceName: params.sourceName,
    senderName: notification.senderName ?? formerMember,
    receiverName: notification.receiverName ?? formerMember,
    title: params.title,
    amount: params.amountMinor && formatMoney(params.amountMinor, notification.currency),
    outstanding:
      params.outstandingMinor && formatMoney(params.outstandingMinor, notification.currency),
    endDate: params.endDate && formatDate(params.endDate),
    dueDate: params.dueDate && formatDate(params.dueDate),
    month: params.period && formatPeriod(params.period),
    excerpt: params.body && createExcerpt(params.body),
  };
  return {
    title: translate(language, `notifications.${type}.title`, values),
    body: translate(language, `notifications.${type}.body`, values),
  };
}

function getMemberNames({ actorMemberId, params, language }, spaceMembers) {
  const namesById = buildDisplayNames(spaceMembers, (key, values) =>
    translate(language, key, values),
  );
  return {
    actorName: namesById.get(actorMemberId),
    memberName: namesById.get(params.memberId),
    claimedName: namesById.get(params.claimedMemberId),
    senderName: namesById.get(params.fromMemberId),
    receiverName: namesById.get(params.toMemberId),
  };
}

/** Adds `title` and `body` to each row, in its `language`, with members named as the app names them. */
export async function renderNotifications(database, notifications) {
  const members = await listMembersOfSpaces(
    database,
    notifications.map(({ spaceId }) => spaceId),
  );
  return notifications.map((notification) => {
    const spaceMembers = members.filter(({ spaceId }) => spaceId === notification.spaceId);
    const names = getMemberNames(notification, spaceMembers);
    return {
      ...notification,
      ...renderNotification({ ...notification, ...names }, notification.language),
    };
  });
}
