import { LANGUAGES } from '@hanjip/domain/languages';

import { renderStatementHtml } from '../../src/components/statements/renderStatementHtml';
import {
  buildMoveOutDocument,
  buildRentDocument,
} from '../../src/components/statements/statementDocuments';
import { DEPOSIT } from '../deposits/depositFixtures';
import { sita } from '../support/members';
import { buildCharge, buildRentAccount, buildRentPayment } from '../rent/rentFixtures';

const TODAY = '2027-02-01';

function buildDocument({ language = 'en', userText = 'Sita', dueDate = '2027-01-05' } = {}) {
  const account = buildRentAccount(
    { ...sita, name: userText },
    {
      charges: [buildCharge(sita, { period: '2027-01', dueDate, paidMinor: 200_000 })],
      payments: [
        buildRentPayment(sita, { amountMinor: 200_000, paidDate: '2027-01-07', note: userText }),
      ],
    },
  );
  return buildRentDocument({ account, year: 2027, today: TODAY }, language);
}

test('a rent statement ends in what is still owed', () => {
  expect(buildDocument().totals.at(-1)).toEqual(['Still owed', '₩250,000']);
});

test('a rent statement says how much of what is owed is not due yet', () => {
  expect(buildDocument({ dueDate: '2027-02-05' }).notes).toContain(
    '₩250,000 of what is owed is not due yet.',
  );
});

test("a user's markup stays text", () => {
  const html = renderStatementHtml(buildDocument({ userText: '<img src=x>' }));

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test.each(LANGUAGES)('a statement in %s has the direction of its language', (language) => {
  const expectedDirection = language === 'ur' ? 'rtl' : 'ltr';

  expect(renderStatementHtml(buildDocument({ language }))).toContain(
    `<html lang="${language}" dir="${expectedDirection}">`,
  );
});

test('a move-out statement states that it is not settled and not a tax document', () => {
  const figures = {
    endDate: TODAY,
    deposit: DEPOSIT,
    creditMinor: 0,
    unpaidCharges: [],
    upcomingCharges: [],
    refundMinor: DEPOSIT.heldMinor,
  };
  const { space } = buildRentAccount(sita);

  const { notes } = buildMoveOutDocument(
    { space, tenantName: 'Sita', figures, today: TODAY },
    'en',
  );

  expect(notes).toEqual([
    expect.stringMatching(/^Not settled yet/),
    expect.stringMatching(/not a tax document\.$/),
  ]);
});
