import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@hanjip/domain/languages';
import { PUSH_TOGGLE_BY_TYPE } from '../../src/features/notifications/notificationTypes.js';
import { renderNotification } from '../../src/features/notifications/renderNotification.js';

function buildNotification(type, params) {
  return {
    type,
    memberId: 'reader',
    actorMemberId: 'actor',
    actorName: 'Minjun',
    senderName: 'Ayesha',
    receiverName: 'Rafi',
    spaceName: 'Mapo House',
    currency: 'KRW',
    params: {
      title: 'Gas',
      amountMinor: 60_000,
      dueDate: '2027-03-01',
      period: '2027-03',
      body: 'No water on Friday',
      toMemberId: 'reader',
      ...params,
    },
  };
}

function renderEnglish(type, params) {
  return renderNotification(buildNotification(type, params), 'en');
}

test('every type has a title and a body with no placeholder left, in every language', () => {
  for (const language of LANGUAGES) {
    for (const type of Object.keys(PUSH_TOGGLE_BY_TYPE)) {
      const { title, body } = renderNotification(buildNotification(type), language);
      assert.doesNotMatch(`${title} ${body}`, /\{\{|notifications\./, `${language}: ${type}`);
    }
  }
});

test('describes a settlement from the side of its receiver', () => {
  assert.equal(renderEnglish('settlement_recorded').title, 'Ayesha paid you ₩60,000');
});

test('describes a settlement from the side of its sender', () => {
  const { title } = renderEnglish('settlement_recorded', { toMemberId: 'other' });
  assert.equal(title, 'You paid Rafi ₩60,000');
});

test('names the new status of a maintenance request', () => {
  assert.match(renderEnglish('maintenance_updated', { status: 'resolved' }).body, /as resolved/);
});

test('describes a maintenance update without a status as a note', () => {
  assert.match(renderEnglish('maintenance_updated', { status: null }).body, /added a note/);
});

test('gives no amount in the reminder of a variable bill', () => {
  const { body } = renderEnglish('bill_due_soon', { amountMinor: null });
  assert.equal(body, 'The amount of this bill in Mapo House changes every month.');
});

test('shortens a long announcement without splitting a character', () => {
  const { body } = renderEnglish('announcement_posted', { body: '🏠'.repeat(500) });
  assert.equal(body, `Minjun: ${'🏠'.repeat(140)}…`);
});

test("keeps template syntax and markup in a user's text as typed", () => {
  const title = '{{amount}} $t(formerMember) <b>&';
  assert.equal(renderEnglish('expense_added', { title }).title, `New expense: ${title}`);
});

test('keeps an English sentence left to right when it starts with a name in Urdu script', () => {
  const notification = { ...buildNotification('settlement_recorded'), senderName: 'عمران' };
  const { title } = renderNotification(notification, 'en');
  assert.equal(title, '\u200e\u2068عمران\u2069 paid you ₩60,000');
});

test('keeps an Urdu sentence right to left when it starts with a name in Latin script', () => {
  const { body } = renderNotification(buildNotification('announcement_posted'), 'ur');
  assert.equal(body, '\u200f\u2068Minjun\u2069: \u2068No water on Friday\u2069');
});
