import { randomUUID } from 'node:crypto';

import { normalizeName } from '@hanjip/domain/names';
import { MAX_PERSON_NAME_LENGTH } from '@hanjip/domain/schemas/memberSchemas';

import {
  getMemberColumnLabel,
  normalizeText,
  stripRemovedSuffix,
  truncateText,
} from '../../csv/splitwiseFormat.js';
import { ApiError } from '../../http/ApiError.js';
import { resolveMembers } from '../balances/ledgerMembers.js';
import { createFingerprinter } from './fingerprints.js';

/** A key survives a change of letter case and a removal, and differs between equal names. */
function listPersonKeys(labels) {
  const getFingerprint = createFingerprinter();
  return labels.map((label) => getFingerprint(normalizeText(stripRemovedSuffix(label))));
}

/** Numbers repeated labels ("Sam", "Sam (2)"), so that memberMapping can name each person. */
function listUniqueNames(labels) {
  const names = new Set();
  for (const label of labels) {
    const baseName = truncateText(label, 2 * MAX_PERSON_NAME_LENGTH);
    let name = baseName;
    for (let number = 2; names.has(name); number += 1) name = `${baseName} (${number})`;
    names.add(name);
  }
  return [...names];
}

function assertValidMapping(mapping, names, members) {
  const unknownName = [...mapping.keys()].find((name) => !names.includes(name));
  if (unknownName !== undefined) throw new ApiError('import_person_unknown', { name: unknownName });

  const memberIds = [...mapping.values()].filter(Boolean);
  resolveMembers(members, memberIds);
  if (new Set(memberIds).size < memberIds.length) throw new ApiError('import_member_repeated');
}

/** Returns the member id, or null, of each person's name. A member is matched at most once. */
function completeMapping(requestedMapping, people, memberIdsByKeySources) {
  const mapping = new Map(requestedMapping);
  for (const memberIdsByKey of memberIdsByKeySources) {
    for (const { name, key } of people) {
      const memberId = memberIdsByKey.get(key);
      const isAvailable = memberId && ![...mapping.values()].includes(memberId);
      if (isAvailable && !mapping.has(name)) mapping.set(name, memberId);
    }
  }
  return mapping;
}

/** Whether every word of one name is in the other, as with "Sita" and "Sita Sharma". */
function areNamesSimilar(firstName, secondName) {
  const [shorterWords, longerWords] = [firstName, secondName]
    .map((name) => normalizeText(name).split(' '))
    .sort((first, second) => first.length - second.length);
  return shorterWords.every((word) => longerWords.includes(word));
}

/** Returns the id of the one member who isSimilar `person` and no other unmatched person. */
function suggestMemberId(person, unmatchedPeople, unmatchedMembers) {
  const isSimilar = (member, { guestName }) => areNamesSimilar(member.name, guestName);
  const candidates = unmatchedMembers.filter((member) => isSimilar(member, person));
  if (candidates.length !== 1) return null;
  const [member] = candidates;
  const similarPeople = unmatchedPeople.filter((other) => isSimilar(member, other));
  return similarPeople.length === 1 ? member.id : null;
}

/**
 * Gives each person of a file a `memberId`: the one in `memberMapping`, else that of an earlier
 * import, else that of the member with the same name, else a new id with `isNewGuest`. A merely
 * similar name is never matched; it is returned as `suggestedMemberId` for the user to confirm.
 */
export function matchPeople({ personLabels, members, memberMapping, importedMemberIdsByKey }) {
  const names = listUniqueNames(personLabels);
  const requestedMapping = new Map(Object.entries(memberMapping));
  assertValidMapping(requestedMapping, names, members);

  const people = listPersonKeys(personLabels).map((key, index) => ({
    key,
    name: names[index],
    guestName: truncateText(
      normalizeName(stripRemovedSuffix(personLabels[index])),
      MAX_PERSON_NAME_LENGTH,
    ),
  }));
  const memberKeys = listPersonKeys(members.map(getMemberColumnLabel));
  const memberIdsByNameKey = new Map(memberKeys.map((key, index) => [key, members[index].id]));
  const mapping = completeMapping(requestedMapping, people, [
    importedMemberIdsByKey,
    memberIdsByNameKey,
  ]);

  const matchedIds = [...mapping.values()];
  const unmatchedPeople = people.filter(({ name }) => !mapping.get(name));
  const unmatchedMembers = members.filter(({ id, leftAt }) => !leftAt && !matchedIds.includes(id));
  return people.map((person) => {
    const memberId = mapping.get(person.name);
    if (memberId) return { ...person, memberId, isNewGuest: false, suggestedMemberId: null };
    const suggestedMemberId = suggestMemberId(person, unmatchedPeople, unmatchedMembers);
    return { ...person, memberId: randomUUID(), isNewGuest: true, suggestedMemberId };
  });
}
