import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { getSpaceQueryKey } from '../services/queryKeys';
import { getMemberPath } from '../utils/apiPaths';
import { addTermsToStatement } from '../utils/balances';
import { listPendingTerms } from '../utils/pendingLedger';
import { usePagedQuery } from './usePagedQuery';

// The key is below the balances' key, so that every event that outdates them outdates a statement.
function useStatementPages(spaceId, memberId, { isEarlier, enabled }) {
  return usePagedQuery({
    queryKey: getSpaceQueryKey(spaceId, 'balances', 'statement', memberId, { isEarlier }),
    path: `${getMemberPath(spaceId, memberId)}/statement`,
    params: { isEarlier },
    staleTime: 0,
    enabled,
  });
}

/** The member's entries since their net was last 0. `data` includes the outbox's operations. */
export function useStatementQuery(space, memberId) {
  const query = useStatementPages(space.id, memberId, { isEarlier: false, enabled: true });
  const terms = listPendingTerms(useOutboxEntries(space.id), {
    currency: space.currency,
    readAt: query.dataUpdatedAt,
  });
  return { ...query, data: query.data && addTermsToStatement(query.data, terms, memberId) };
}

/** The member's entries up to the last one that left their net at 0. */
export function useEarlierStatementQuery(spaceId, memberId, { isEnabled }) {
  return useStatementPages(spaceId, memberId, { isEarlier: true, enabled: isEnabled });
}
