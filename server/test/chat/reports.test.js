import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { joinSpace, signUp } from '../support/builders.js';
import { createChat } from '../support/chatBuilders.js';
import { deliverQueuedEmails } from '../support/emailDelivery.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { listInbox, listPushes, registerDevice } from '../support/notificationBuilders.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const REPORT_TYPE = 'chat_message_reported';

const server = setUpTestServer({ limits: { messageReportsPerAccountPerHour: 2 } });

/** The reader has reported the author's `message`, whose text is unique. */
async function createReportedChat() {
  const chat = await createChat(server);
  const message = await chat.sendMessage(`<b>Rude</b> ${randomUUID()}`);
  await chat.reportMessage(chat.reader, message, 'harassment').expect(204);
  return { ...chat, message };
}

async function listReportNotifications(user) {
  return (await listInbox(user)).filter(({ type }) => type === REPORT_TYPE);
}

function listSentEmails(message) {
  return server.mailer.sentMessages.filter(({ text }) => text.includes(message.id));
}

async function deliverEmails(message) {
  await deliverQueuedEmails(server);
  return listSentEmails(message);
}

describe('managers', () => {
  test('get an inbox row that does not identify the reporter', async () => {
    const { landlord, author, reader, message } = await createReportedChat();

    const [notification] = await listReportNotifications(landlord);

    assert.deepEqual(notification.params, { messageId: message.id, memberId: author.memberId });
    assert.ok(!JSON.stringify(notification).includes(reader.profile.displayName));
  });

  test('get a push although their chat pushes are off', async () => {
    const { landlord, reader, sendMessage, reportMessage } = await createChat(server);
    await getBody(landlord.patch('/profile', { pushEnabled: { chat: false } }));
    const deviceToken = await registerDevice(landlord);

    await reportMessage(reader, await sendMessage('Rude'));

    const pushTypes = (await listPushes(server, deviceToken)).map(({ type }) => type);
    assert.deepEqual(pushTypes, [REPORT_TYPE]);
  });

  test('can open the message with its reasons, also of an author whom they block', async () => {
    const { landlord, message, blockAuthor, getReport } = await createReportedChat();
    await blockAuthor(landlord, message);

    const { body, reasons } = await getBody(getReport(landlord, message));

    assert.equal(body, message.body);
    assert.deepEqual(reasons, [{ reason: 'harassment', reportCount: 1 }]);
  });

  test('see no text once the message is deleted', async () => {
    const { landlord, author, message, deleteMessage, getReport } = await createReportedChat();

    await deleteMessage(author, message);

    assert.equal((await getBody(getReport(landlord, message))).body, null);
  });

  test('learn nothing of a report about their own message', async () => {
    const { landlord, reader, sendMessage, reportMessage, getReport } = await createChat(server);
    const message = await sendMessage('Rude', landlord);

    await reportMessage(reader, message).expect(204);

    assert.deepEqual(await listReportNotifications(landlord), []);
    assertError(await getReport(landlord, message), 404, 'message_not_found');
    assert.equal((await deliverEmails(message)).length, 1);
  });

  test('lose the inbox row with management', async () => {
    const { path, landlord, author } = await createReportedChat();

    await getBody(landlord.put(`${path}/manager`, { memberId: author.memberId }));

    assert.deepEqual(await listReportNotifications(landlord), []);
  });
});

describe("the operator's email", () => {
  test('is sent by the worker, with the text and both accounts', async () => {
    const { author, reader, message } = await createReportedChat();

    await waitUntil(() => listSentEmails(message).length > 0);

    const [{ to, text }] = listSentEmails(message);
    assert.equal(to, server.context.operator.email);
    assert.match(text, new RegExp(`^Reporter: .*${reader.profile.email}`, 'm'));
    assert.match(text, new RegExp(`^Author: .*${author.profile.email}`, 'm'));
    assert.ok(text.endsWith(message.body));
  });

  test('survives a mail outage and the deletion of the message and its author', async (context) => {
    context.after(() => server.mailer.setFailing(false));
    const { author, reader, sendMessage, reportMessage, deleteMessage } = await createChat(server);
    const message = await sendMessage('Evidence');
    server.mailer.setFailing(true);
    await reportMessage(reader, message).expect(204);
    await deliverQueuedEmails(server);
    await deleteMessage(author, message).expect(204);
    await author.delete('/profile').expect(204);

    server.mailer.setFailing(false);
    server.clock.advance({ minutes: 15 });
    await server.runDueJobs();

    assert.ok(listSentEmails(message)[0].text.endsWith('Evidence'));
  });

  test('leaves no copy of a deleted message once it is sent', async () => {
    const { author, message, deleteMessage } = await createReportedChat();
    await deliverEmails(message);

    await deleteMessage(author, message);

    assert.deepEqual(await listTablesContaining(server, message.body.slice(-36)), []);
  });
});

describe('reporting', () => {
  test('counts two concurrent taps once', async () => {
    const { landlord, reader, sendMessage, reportMessage } = await createChat(server);
    const message = await sendMessage('Rude');

    await Promise.all([1, 2].map(() => reportMessage(reader, message).expect(204)));

    assert.equal((await listReportNotifications(landlord)).length, 1);
    assert.equal((await deliverEmails(message)).length, 1);
  });

  test('accepts a retry after the message was deleted', async () => {
    const { author, reader, message, deleteMessage, reportMessage } = await createReportedChat();
    await deleteMessage(author, message);

    await reportMessage(reader, message).expect(204);
  });

  test('refuses a first report of a deleted message', async () => {
    const { author, reader, sendMessage, deleteMessage, reportMessage } = await createChat(server);
    const message = await sendMessage('Rude');
    await deleteMessage(author, message);

    assertError(await reportMessage(reader, message), 404, 'message_not_found');
  });

  test('refuses a message from before the reporter joined', async () => {
    const { space, sendMessage, reportMessage } = await createChat(server);
    const message = await sendMessage('Rude');
    server.clock.advance({ minutes: 1 });
    const laterTenant = await joinSpace(await signUp(server), space.inviteCode);

    assertError(await reportMessage(laterTenant, message), 404, 'message_not_found');
  });

  test("refuses a new report past the account's limit, but not a repeat", async () => {
    const { reader, message, sendMessage, reportMessage } = await createReportedChat();
    await reportMessage(reader, await sendMessage('Second')).expect(204);

    assertError(await reportMessage(reader, await sendMessage('Third')), 429, 'rate_limited');
    await reportMessage(reader, message).expect(204);
  });
});
