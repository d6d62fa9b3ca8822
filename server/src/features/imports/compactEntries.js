import { addNetEffects } from '@hanjip/domain/netEffects';

// A ledger can have millions of shares, too many to hold as objects. So an import plans with compact
// entries, which have two parallel arrays in place of `payers` and `shares`.

/** Returns `entry` with `memberIds` and what it adds to each one's net, `netsMinor`. */
export function compactEntry(entry) {
  const { payers, shares, ...fields } = entry;
  const netsByMemberId = addNetEffects(new Map(), entry);
  return {
    ...fields,
    memberIds: [...netsByMemberId.keys()],
    netsMinor: new Float64Array([...netsByMemberId.values()]),
  };
}

/** Adds the nets of a compact entry to the Map `netsById` under `getId(memberId)`, and returns it. */
export function addEntryNets(netsById, { memberIds, netsMinor }, getId = (memberId) => memberId) {
  memberIds.forEach((memberId, index) => {
    const id = getId(memberId);
    netsById.set(id, (netsById.get(id) ?? 0) + netsMinor[index]);
  });
  return netsById;
}
