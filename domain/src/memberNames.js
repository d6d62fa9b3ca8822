import { hasAccount } from './members.js';
import { normalizeName } from './names.js';

function getComparisonKey(name) {
  return normalizeName(name).normalize('NFC').toLowerCase();
}

export function isSameName(firstName, secondName) {
  return getComparisonKey(firstName) === getComparisonKey(secondName);
}

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

function getQualifier(member) {
  if (member.leftAt) return 'former';
  return hasAccount(member) ? null : 'withoutAccount';
}

/** Returns `[memberId, name]` pairs for `members`, who all have the same name. */
function distinguishNames(members, t) {
  const groups = groupBy(members, getQualifier);
  return [...groups].flatMap(([qualifier, group]) =>
    group.map((member, index) => {
      const name = group.length > 1 ? `${member.name} (${index + 1})` : member.name;
      const isQualified = qualifier && groups.size > 1;
      return [member.id, isQualified ? t(`members.qualifiedName.${qualifier}`, { name }) : name];
    }),
  );
}

/**
 * Maps each member's id to the name to display. Equal names get "(no account)" or "(left)" where
 * that distinguishes them, and otherwise a number in member order. A deleted account has no entry.
 */
export function buildDisplayNames(members, t) {
  const namedMembers = members.filter(({ name }) => name);
  const groups = groupBy(namedMembers, ({ name }) => getComparisonKey(name));
  return new Map([...groups.values()].flatMap((group) => distinguishNames(group, t)));
}
