import { countDaysBetween, getLocalDate } from '@hanjip/domain/dates';
import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { findAccountUpcomingCharge } from '@hanjip/domain/rentSchedule';
import { listMembersWithResidence } from '../members/memberService.js';
import { listSpaces } from '../spaces/spaceService.js';
import { listProfileTenancies } from '../tenancies/tenancyQueries.js';
import {
  listBillsAwaitingAmount,
  listOwnCharges,
  listOwnSpaces,
  listPausedBills,
  listReceiptReviews,
  listUnsetRents,
} from './homeQueries.js';

/** Rent needs attention this many days before it is due, or earlier if the reminder is earlier. */
const MIN_RENT_NOTICE_DAYS = 7;

const SUMMARY_FIELDS = [
  'id',
  'kind',
  'name',
  'icon',
  'color',
  'currency',
  'timeZone',
  'role',
  'isManager',
  'memberCount',
  'netMinor',
  'unreadMessageCount',
  'isArchived',
];

/** The earliest unpaid charge; else the one that generation will create next, with a null id. */
function findNextCharge({ space, tenancy, charges, today }) {
  if (!tenancy) return null;
  const charge =
    charges.find(isChargeUnpaid) ?? findAccountUpcomingCharge({ space, tenancy, charges }, today);
  if (!charge) return null;

  const { id = null, period, amountMinor, dueDate, status, isOverdue = false } = charge;
  const { outstandingMinor = Math.max(amountMinor - tenancy.creditMinor, 0) } = charge;
  return { id, period, amountMinor, outstandingMinor, dueDate, status, isOverdue };
}

function buildSpaceSummary({ space, tenancy, charges, today }) {
  return {
    ...Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, space[field]])),
    nextCharge: findNextCharge({ space, tenancy, charges, today }),
  };
}

function getRentAttentionType({ space, charge, today }) {
  if (charge.status === 'rejected') return 'rent_rejected';
  if (charge.isOverdue) return 'rent_overdue';

  const noticeDays = Math.max(MIN_RENT_NOTICE_DAYS, space.reminderLeadDays);
  const isDueSoon = countDaysBetween(today, charge.dueDate) <= noticeDays;
  return charge.status === 'pending' && isDueSoon ? 'rent_due' : null;
}

function buildRentAttentionItems({ space, charges, today }) {
  return charges.flatMap((charge) => {
    const type = getRentAttentionType({ space, charge, today });
    const { id: chargeId, spaceId, period, amountMinor, outstandingMinor, dueDate } = charge;
    return type
      ? [{ type, spaceId, chargeId, period, amountMinor, outstandingMinor, dueDate }]
      : [];
  });
}

/** Returns each space with its members, which the app caches to add an expense offline. */
async function listSpacesWithMembers(context, profileId) {
  const spaces = await listSpaces(context.pool, profileId);
  const members = await listMembersWithResidence(
    context.pool,
    context,
    spaces.map(({ id }) => id),
  );
  return spaces.map((space) => ({
    space,
    members: members.filter(({ spaceId }) => spaceId === space.id),
  }));
}

/** Returns the profile's spaces, and what needs its attention with the most urgent item first. */
export async function getHome(context, profileId) {
  const { pool, clock } = context;
  const now = clock.now();
  const [spaces, spacesWithMembers, tenancies, ownCharges, ...otherItemLists] = await Promise.all([
    listOwnSpaces(pool, profileId),
    listSpacesWithMembers(context, profileId),
    listProfileTenancies(pool, profileId),
    listOwnCharges(pool, { profileId, now }),
    listReceiptReviews(pool, profileId),
    listBillsAwaitingAmount(pool, profileId),
    listUnsetRents(pool, { profileId, now }),
    listPausedBills(pool, profileId),
  ]);

  const spaceStates = spaces.map((space) => ({
    space,
    tenancy: tenancies.find((tenancy) => tenancy.memberId === space.memberId),
    charges: ownCharges.filter((charge) => charge.spaceId === space.id),
    today: getLocalDate(now, space.timeZone),
  }));
  const rentItems = spaceStates
    .flatMap(buildRentAttentionItems)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));

  // The statements do not share a snapshot, so an item may name a space that `spaces` lacks.
  const spaceIds = new Set(spaces.map((space) => space.id));
  const otherItems = otherItemLists.flat().filter((item) => spaceIds.has(item.spaceId));

  return {
    spaces: spaceStates.map(buildSpaceSummary),
    attentionItems: [...rentItems, ...otherItems],
    spacesWithMembers,
  };
}
