import { useQuery } from '@tanstack/react-query';

import { apiClient, fetchItems } from '../services/apiClient';
import { getAccountQueryKey } from './queryKeys';

export function useHomeQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('home'),
    queryFn: () => apiClient.get('/home'),
  });
}

export function useDashboardQuery() {
  return useQuery({
    queryKey: getAccountQueryKey('dashboard'),
    queryFn: () => fetchItems('/dashboard'),
  });
}
