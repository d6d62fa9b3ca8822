import { countDaysBetween } from '@hanjip/domain/dates';

/** `charges` are in the order of their due dates, so a tenant's first one sets `lateDayCount`. */
function addOverdueCharges(lateTenants, charges, todayBySpaceId) {
  const tenantsById = new Map(lateTenants.map((tenant) => [tenant.memberId, tenant]));
  for (const { outstandingMinor, paidMinor, ...charge } of charges) {
    const tenant = tenantsById.get(charge.memberId) ?? {
      ...charge,
      overdueMinor: 0,
      paidMinor: 0,
      lateDayCount: countDaysBetween(charge.dueDate, todayBySpaceId.get(charge.spaceId)),
    };
    tenantsById.set(charge.memberId, {
      ...tenant,
      overdueMinor: tenant.overdueMinor + outstandingMinor,
      paidMinor: tenant.paidMinor + paidMinor,
    });
  }
  return [...tenantsById.values()].sort(
    (first, second) =>
      second.lateDayCount - first.lateDayCount || second.overdueMinor - first.overdueMinor,
  );
}

function moveToOverdueCount(property, overdueCharges) {
  const count = overdueCharges.filter(
    ({ spaceId, period }) => spaceId === property.spaceId && period === property.period,
  ).length;
  return {
    ...property,
    pendingCount: property.pendingCount - count,
    overdueCount: property.overdueCount + count,
  };
}

/**
 * Updates what is overdue in a `dashboard` that the server sent on an earlier day.
 *
 * @param todayBySpaceId The current date in each property's time zone.
 */
export function advanceDashboard(dashboard, todayBySpaceId) {
  const readDateBySpaceId = new Map(dashboard.properties.map((row) => [row.spaceId, row.today]));

  function countElapsedDays({ spaceId }) {
    const readDate = readDateBySpaceId.get(spaceId);
    const today = todayBySpaceId.get(spaceId);
    return today > readDate ? countDaysBetween(readDate, today) : 0;
  }

  const overdueCharges = dashboard.notYetDueCharges.filter(
    ({ spaceId, dueDate }) => todayBySpaceId.get(spaceId) > dueDate,
  );
  const lateTenants = dashboard.lateTenants.map((tenant) => ({
    ...tenant,
    lateDayCount: tenant.lateDayCount + countElapsedDays(tenant),
  }));
  return {
    ...dashboard,
    properties: dashboard.properties.map((row) => moveToOverdueCount(row, overdueCharges)),
    lateTenants: addOverdueCharges(lateTenants, overdueCharges, todayBySpaceId),
    endingLeases: dashboard.endingLeases.map((lease) => ({
      ...lease,
      remainingDayCount: lease.remainingDayCount - countElapsedDays(lease),
    })),
  };
}
