import { toExpenseInput } from '@hanjip/domain/expenses';

import { readOutboxPhoto } from '../stores/outboxStore';
import { getExpensePath } from '../utils/apiPaths';
import { apiClient } from './apiClient';
import { ApiError } from './apiErrors';
import { postFormData } from './postFormData';
import { sendVersionedRequest } from './versionedRequests';

// A sender brings the server to the entry's operation, whichever of its `attempts` were applied.
// Every sequence of requests is safe to repeat.

const FIRST_VERSION = 1;

/** Succeeds also if the create has not reached the server, which then refuses it if it arrives. */
async function sendDeletion(path, { signal }, params) {
  await apiClient.delete(path, { params: { ...params, cancelsCreate: true }, signal });
}

async function editExpense(entry, request, context) {
  const { signal, saveVersion } = context;
  const path = getExpensePath(entry.spaceId, entry.id);
  const target = { resourceType: 'expense', version: entry.version, saveVersion };
  try {
    return await sendVersionedRequest(target, (version) =>
      apiClient.put(path, { ...request, version, editId: entry.editId }, { signal }),
    );
  } catch (error) {
    // Like a version conflict, the rejection carries the stored expense.
    if (error.code === 'expense_deleted') {
      error.details = { expense: await apiClient.get(path, { signal }) };
    }
    throw error;
  }
}

async function createExpense(entry, context) {
  const { id, spaceId, operation, attempts } = entry;
  try {
    const request = { ...operation.request, id };
    const { signal } = context;
    const expense = await apiClient.post(`/spaces/${spaceId}/expenses`, request, { signal });
    // An expense stored by 1.0.0 answers any repeat with 200, so a correction always ends in an edit.
    if (attempts.length === 1) return expense;
  } catch (error) {
    if (error.code !== 'id_reused') throw error;
  }
  await context.saveVersion(FIRST_VERSION);
  return editExpense({ ...entry, version: FIRST_VERSION }, operation.request, context);
}

function deleteExpense(entry, context) {
  const { saveVersion } = context;
  const path = getExpensePath(entry.spaceId, entry.id);
  const target = { resourceType: 'expense', version: entry.version ?? FIRST_VERSION, saveVersion };
  return sendVersionedRequest(target, (version) =>
    sendDeletion(path, context, { version, editId: entry.editId }),
  );
}

/** If someone else has changed the expense since, their version stands. */
async function revertEdit(entry, context) {
  try {
    const request = { ...toExpenseInput(entry.stored), cancelsAttempts: true };
    return await editExpense(entry, request, context);
  } catch (error) {
    if (!error.details?.expense) throw error;
    return error.details.expense;
  }
}

async function sendExpense(entry, context) {
  const { operation, stored, version, attempts } = entry;
  if (operation.type === 'delete') return deleteExpense(entry, context);
  if (version === null) return createExpense(entry, context);

  if (stored?.deletedAt || attempts.some(({ type }) => type === 'delete')) {
    const { signal } = context;
    await apiClient.post(`${getExpensePath(entry.spaceId, entry.id)}/restore`, undefined, {
      signal,
    });
  }
  if (operation.type === 'save') return editExpense(entry, operation.request, context);
  return revertEdit(entry, context);
}

/** A settlement has no edit, so a correction has a new `request.id` and undoes the earlier ones. */
async function sendSettlement({ spaceId, operation, attempts }, { signal }) {
  const path = `/spaces/${spaceId}/settlements`;
  const supersededIds = new Set(attempts.map(({ request }) => request.id));
  if (operation.type === 'save') supersededIds.delete(operation.request.id);
  for (const id of supersededIds) await sendDeletion(`${path}/${id}`, { signal });
  if (operation.type === 'save') await apiClient.post(path, operation.request, { signal });
}

async function sendExpensePhoto({ id, spaceId, expenseId, operation }, { signal }) {
  const path = `${getExpensePath(spaceId, expenseId)}/photos`;
  if (operation.type === 'delete') return sendDeletion(`${path}/${id}`, { signal });

  const file = await readOutboxPhoto(id);
  if (!file) {
    const message = `The photo's file is missing: id=${id}`;
    throw new ApiError({ code: 'photo_not_found', message, status: 404 });
  }
  const formData = new FormData();
  formData.append('id', id);
  formData.append('file', file);
  await postFormData(path, formData, { signal });
}

const SENDERS_BY_RESOURCE_TYPE = {
  expense: sendExpense,
  settlement: sendSettlement,
  expensePhoto: sendExpensePhoto,
};

/**
 * Sends `entry`, whose `attempts` include its operation, and returns the saved expense if any.
 * `context` has the abort `signal` and `saveVersion(version)`, which persists `entry.version`.
 */
export function sendOutboxEntry(entry, context) {
  return SENDERS_BY_RESOURCE_TYPE[entry.resourceType](entry, context);
}
