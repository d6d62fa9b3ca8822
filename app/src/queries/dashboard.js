import { useQuery } from '@tanstack/react-query';

import { getAccountQueryKey } from '../services/queryKeys';
import { createQueryFn } from './queryFunctions';

const EMPTY_DASHBOARD = {
  lateTenants: [],
  receiptsToReview: [],
  endingLeases: [],
  collections: [],
};

/** Version 1.0.0 cached only the array of properties. */
function toDashboard(data) {
  const { items, ...lists } = Array.isArray(data) ? { items: data } : data;
  return { ...EMPTY_DASHBOARD, ...lists, properties: items };
}

export function useDashboardQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('dashboard'),
    queryFn: createQueryFn('/dashboard'),
    select: toDashboard,
  });
}

/** Each managed property's totals for the months of `year`. */
export function useRentYearQuery(year) {
  return useQuery({
    queryKey: getAccountQueryKey('dashboard', year),
    queryFn: createQueryFn(`/dashboard/years/${year}`),
  });
}
