import { MAX_IMPORT_PERSON_COUNT } from '@hanjip/domain/importLimits';

import { getMemberColumnLabel, normalizeText, stripRemovedSuffix } from './splitwiseFormat.js';

// A space keeps any number of departed members, but a file has at most MAX_IMPORT_PERSON_COUNT person
// columns. The export shortens its columns by the rules here, and the import reads them by the same.

const COMBINED_COLUMN_ID = 'combined';
export const COMBINED_COLUMN_LABEL = getMemberColumnLabel({
  name: 'Other former members',
  leftAt: true,
});

/**
 * Returns each member's `{ id, label, numberedLabel, nameKey }`. An import matches equal names in
 * order, so a column takes `numberedLabel` when an earlier member of its name has no column.
 */
export function labelMembers(members) {
  const countsByNameKey = new Map();
  return members.map((member) => {
    const label = getMemberColumnLabel(member);
    const name = stripRemovedSuffix(label);
    const nameKey = normalizeText(name);
    countsByNameKey.set(nameKey, (countsByNameKey.get(nameKey) ?? 0) + 1);
    const numberedName = `${name} #${countsByNameKey.get(nameKey)}`;
    const numberedLabel = getMemberColumnLabel({ ...member, name: numberedName });
    return { id: member.id, label, numberedLabel, nameKey };
  });
}

function labelColumns(members, omittedIds) {
  const omittedNameKeys = new Set();
  const columns = [];
  for (const { id, label, numberedLabel, nameKey } of labelMembers(members)) {
    if (omittedIds.has(id)) omittedNameKeys.add(nameKey);
    else columns.push({ id, label: omittedNameKeys.has(nameKey) ? numberedLabel : label });
  }
  return columns;
}

/** Returns `combinedId` for a member in the Set `memberIds`, and otherwise `memberId`. */
export function getColumnId(memberId, { memberIds, combinedId }) {
  return memberIds.has(memberId) ? combinedId : memberId;
}

/** Returns `entry` with the id of its column in place of each member. */
export function combineMembers(entry, combination) {
  if (combination.memberIds.size === 0) return entry;
  const combine = (part) => ({ ...part, memberId: getColumnId(part.memberId, combination) });
  return { ...entry, payers: entry.payers.map(combine), shares: entry.shares.map(combine) };
}

/**
 * Returns an export's `columns` as `{ id, label }`, and the `combination` for combineMembers. If the
 * members do not fit, departed ones outside `involvedIds` get no column. If they still do not fit,
 * the earliest departed ones share the last column.
 */
export function planPersonColumns(members, involvedIds) {
  const departedIds = members.filter(({ leftAt }) => leftAt).map(({ id }) => id);
  const unusedIds =
    members.length > MAX_IMPORT_PERSON_COUNT
      ? departedIds.filter((id) => !involvedIds.has(id))
      : [];
  const excessCount = members.length - unusedIds.length - MAX_IMPORT_PERSON_COUNT;
  const combinedIds =
    excessCount > 0
      ? departedIds.filter((id) => involvedIds.has(id)).slice(0, excessCount + 1)
      : [];

  const columns = labelColumns(members, new Set([...unusedIds, ...combinedIds]));
  if (combinedIds.length > 0)
    columns.push({ id: COMBINED_COLUMN_ID, label: COMBINED_COLUMN_LABEL });
  return {
    columns,
    combination: { memberIds: new Set(combinedIds), combinedId: COMBINED_COLUMN_ID },
  };
}
