import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { setChatSuspension } from '../../src/features/chat/operatorCommands.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { createChat } from '../support/chatBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../src/moderate.js', import.meta.url));

const server = setUpTestServer();

function runCommand(...commandArguments) {
  const env = { DATABASE_URL: server.databaseUrl };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...commandArguments], { env });
}

function suspendAccount({ profile }) {
  return setChatSuspension(server.pool, { profileId: profile.id, isSuspended: true });
}

function postMessage(user, path, { id = randomUUID(), body = 'Hello' } = {}) {
  return user.post(`${path}/messages`, { id, body });
}

test("delete-message removes a manager's message", async () => {
  const { landlord, reader, sendMessage, listBodies } = await createChat(server);
  const { id } = await sendMessage('Rude', landlord);

  await runCommand('delete-message', id);

  assert.deepEqual(await listBodies(reader), []);
});

test("suspend refuses the account's next message", async () => {
  const { path, author } = await createChat(server);

  await runCommand('suspend', author.profile.id);

  assertError(await postMessage(author, path), 403, 'chat_suspended');
});

test('unsuspend lets the account send again', async () => {
  const { path, author } = await createChat(server);
  await suspendAccount(author);

  await runCommand('unsuspend', author.profile.id);

  assertStatus(await postMessage(author, path), 201);
});

for (const commandName of ['delete-message', 'suspend']) {
  test(`${commandName} fails for an unknown id`, async () => {
    await assert.rejects(runCommand(commandName, randomUUID()), { code: 1, stderr: /No \w+ has/ });
  });
}

describe('a suspended account', () => {
  test('still adds an expense', async () => {
    const { path, author } = await createChat(server);
    await suspendAccount(author);

    const response = await author.post(`${path}/expenses`, {
      id: randomUUID(),
      title: 'Gas',
      amountMinor: 9000,
      category: 'utilities',
      expenseDate: '2027-03-08',
      payerMemberId: author.memberId,
      splitMode: 'equal',
      participants: [{ memberId: author.memberId }],
    });

    assertStatus(response, 201);
  });

  test('gets the stored message for the retry of an earlier one', async () => {
    const { path, author, sendMessage } = await createChat(server);
    const message = await sendMessage('Rude');
    await suspendAccount(author);

    assertStatus(await postMessage(author, path, message), 200);
  });
});
