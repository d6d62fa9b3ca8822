import { getAccountQueryKey, getSpaceQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';
import { seedQuery } from './seedQuery';
import { useApiQuery } from './useApiQuery';

/** Caches each property's reminders of today, so that a late tenant's row needs no request. */
async function fetchDashboard(context) {
  const { reminders, ...dashboard } = await createQueryFn('/dashboard')(context);
  for (const { spaceId } of dashboard.items) {
    const spaceReminders = reminders.filter((reminder) => reminder.spaceId === spaceId);
    seedQuery(context.client, getSpaceQueryKey(spaceId, 'reminders'), spaceReminders);
  }
  return dashboard;
}

export function useDashboardQuery() {
  return useApiQuery({
    queryKey: getAccountQueryKey('dashboard'),
    queryFn: fetchDashboard,
    select: ({ items, ...lists }) => ({ ...lists, properties: items }),
  });
}

/** Each managed property's totals for the months of `year`. */
export function useRentYearQuery(year) {
  return useApiQuery({
    queryKey: getAccountQueryKey('dashboard', year),
    queryFn: createQueryFn(`/dashboard/years/${year}`),
  });
}
