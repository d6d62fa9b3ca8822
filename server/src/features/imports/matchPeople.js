import { randomUUID } from 'node:crypto';

import { findMemberById } from '@hanjip/domain/members';
import { normalizeName } from '@hanjip/domain/names';
import { MAX_PERSON_NAME_LENGTH } from '@hanjip/domain/schemas/memberSchemas';

import { COMBINED_COLUMN_LABEL, labelMembers } from '../../csv/personColumns.js';
import {
  hasRemovedSuffix,
  normalizeText,
  stripRemovedSuffix,
  truncateText,
} from '../../csv/splitwiseFormat.js';
import { ApiError } from '../../http/ApiError.js';
import { resolveMembers } from '../balances/ledgerMembers.js';
import { createFingerprinter, describeRow } from './rowFingerprints.js';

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

/** Returns the id of the one member whose name resembles that of `person` and of no other. */
function suggestMemberId(person, unmatchedPeople, unmatchedMembers) {
  const isSimilar = (member, { guestName }) => areNamesSimilar(member.name, guestName);
  const candidates = unmatchedMembers.filter((member) => isSimilar(member, person));
  if (candidates.length !== 1) return null;
  const [member] = candidates;
  const similarPeople = unmatchedPeople.filter((other) => isSimilar(member, other));
  return similarPeople.length === 1 ? member.id : null;
}

/** A phone can still name a member who has been merged into another. */
function resolveMergedMembers(memberMapping, members) {
  return new Map(
    Object.entries(memberMapping).map(([name, memberId]) => [
      name,
      memberId && (findMemberById(members, memberId)?.id ?? memberId),
    ]),
  );
}

/**
 * Adds the `rowKey` that stands for each person in row fingerprints. A new name that is matched to the
 * member of one of `absentPeople` is a rename, and continues under that person's key.
 */
function addRowKeys(people, { importedPeople, absentPeople }) {
  const usedKeys = new Set(people.map(({ key }) => key));
  return people.map((person) => {
    const earlierPerson =
      importedPeople.find(({ personKey }) => personKey === person.key) ??
      absentPeople.find(({ memberId }) => memberId === person.memberId);
    if (!earlierPerson || usedKeys.has(earlierPerson.rowKey))
      return { ...person, rowKey: person.key };
    usedKeys.add(earlierPerson.rowKey);
    return { ...person, rowKey: earlierPerson.rowKey };
  });
}

/** Returns the one of `missingPeople` under whose key a row of `people[personIndex]` was imported. */
function findRenamedPerson(
  personIndex,
  { people, missingPeople, rows, importedFingerprints, currency },
) {
  const rowKeys = people.map(({ rowKey }) => rowKey);
  const firstRow = rows.find((row) => !row.skipCode && row.netsMillis[personIndex] !== 0);
  if (!firstRow) return undefined;
  return missingPeople.find(({ rowKey }) => {
    const content = describeRow(firstRow, rowKeys.with(personIndex, rowKey), currency);
    return importedFingerprints.has(createFingerprinter()(content));
  });
}

function listPeople(personLabels) {
  const names = listUniqueNames(personLabels);
  return listPersonKeys(personLabels).map((key, index) => ({
    key,
    name: names[index],
    guestName: truncateText(
      normalizeName(stripRemovedSuffix(personLabels[index])),
      MAX_PERSON_NAME_LENGTH,
    ),
    isRemoved: hasRemovedSuffix(personLabels[index]),
  }));
}

function assignMembers(people, { members, importedPeople, memberMapping }) {
  const requestedMapping = resolveMergedMembers(memberMapping, members);
  assertValidMapping(
    requestedMapping,
    people.map(({ name }) => name),
    members,
  );
  const labeledMembers = labelMembers(members);
  const mapMemberIdsByKey = (labels) =>
    new Map(listPersonKeys(labels).map((key, index) => [key, members[index].id]));
  const mapping = completeMapping(requestedMapping, people, [
    new Map(importedPeople.map(({ personKey, memberId }) => [personKey, memberId])),
    mapMemberIdsByKey(labeledMembers.map(({ label }) => label)),
    mapMemberIdsByKey(labeledMembers.map(({ numberedLabel }) => numberedLabel)),
  ]);
  return people.map((person) => {
    const memberId = mapping.get(person.name);
    return { ...person, memberId: memberId ?? randomUUID(), isNewGuest: !memberId };
  });
}

/** An export's combined column stands for every departed member who has no column of their own. */
function getCombination({ personLabels }, { people, members }) {
  const combinedId = people[personLabels.lastIndexOf(COMBINED_COLUMN_LABEL)]?.memberId;
  const columnIds = new Set(people.map(({ memberId }) => memberId));
  const combinedMembers = members.filter(
    ({ id, leftAt }) => combinedId && leftAt && !columnIds.has(id),
  );
  return { combinedId, memberIds: new Set(combinedMembers.map(({ id }) => id)) };
}

/**
 * Gives each of the file's `people` a `memberId`: the one in `memberMapping`, else that of an earlier
 * import, else that of the member with the same name, else a new id with `isNewGuest`. A likely rename
 * or a similar name is never matched; it is returned as `suggestedMemberId` for the user to confirm.
 * `missingMembers` were in an earlier import and have no name in this file.
 */
export function matchPeople({ file, history, memberMapping, currency }) {
  const { members, importedPeople, importedRows } = history;
  const filePeople = assignMembers(listPeople(file.personLabels), {
    members,
    importedPeople,
    memberMapping,
  });
  const absentPeople = importedPeople.filter(({ personKey }) =>
    filePeople.every(({ key }) => key !== personKey),
  );
  const people = addRowKeys(filePeople, { importedPeople, absentPeople });

  const isUnmatched = (id) => people.every(({ memberId }) => memberId !== id);
  const missingPeople = absentPeople.filter(({ memberId }) => isUnmatched(memberId));
  const unmatchedPeople = people.filter(({ isNewGuest }) => isNewGuest);
  const unmatchedMembers = members.filter(({ id, leftAt }) => !leftAt && isUnmatched(id));
  const importedFingerprints = new Set(importedRows.map(({ fingerprint }) => fingerprint));
  const renameOptions = { people, missingPeople, rows: file.rows, importedFingerprints, currency };

  const suggestedIds = people.map((person, index) => {
    if (!person.isNewGuest) return null;
    const renamedPerson = findRenamedPerson(index, renameOptions);
    return renamedPerson?.memberId ?? suggestMemberId(person, unmatchedPeople, unmatchedMembers);
  });
  return {
    people: people.map((person, index) => ({
      ...person,
      suggestedMemberId:
        suggestedIds.indexOf(suggestedIds[index]) === index ? suggestedIds[index] : null,
    })),
    combination: getCombination(file, { people, members }),
    missingMembers: members.filter(({ id }) =>
      missingPeople.some(({ memberId }) => memberId === id),
    ),
  };
}
