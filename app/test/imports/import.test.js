import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';
import { screen, waitFor } from '@testing-library/react-native';

import { expectText } from '../support/assertions';
import { buildProperty } from '../support/buildProperty';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createErrorReply, PENDING_REPLY } from '../support/startApiStub';

describe('Import', () => {
  const IMPORT_ROUTE = 'POST /spaces/:spaceId/imports';

  function buildSummary({ tenant }, overrides) {
    const person = { memberId: null, suggestedMemberId: null, matchesFile: false };
    return {
      expenseCount: 2,
      settlementCount: 1,
      guestCount: 1,
      duplicateCount: 0,
      firstDate: '2026-11-02',
      lastDate: '2026-11-28',
      skippedRows: [],
      changedImports: [],
      missingPermanentRowCount: 0,
      isChoiceRequired: false,
      removal: null,
      missingMemberIds: [],
      returningMemberIds: [],
      otherCurrencies: [],
      mismatchedTotals: [],
      people: [
        {
          ...person,
          name: 'Sita Rai',
          suggestedMemberId: tenant.id,
          netMinor: 14000,
          importedNetMinor: 14000,
          fileTotalMinor: 14000,
          matchesFile: true,
        },
        {
          ...person,
          name: 'Bora',
          netMinor: -14000,
          importedNetMinor: -14000,
          fileTotalMinor: -13999,
        },
      ],
      ...overrides,
    };
  }

  async function openImport({ role = 'landlord', summary, reply, documents, routes } = {}) {
    const property = buildProperty(role);
    const app = await renderApp({
      route: { name: 'Import', params: { spaceId: property.space.id } },
      routes: {
        ...property.routes,
        'GET /spaces/:spaceId/imports': { items: [] },
        [IMPORT_ROUTE]: reply ?? buildSummary(property, summary),
        ...routes,
      },
      adapters: { documents },
    });
    return { ...app, ...property };
  }

  async function openPreview(options) {
    const app = await openImport(options);
    await pressButton('Choose file');
    await pressButton('Preview import');
    await screen.findByText('Step 3 of 3');
    return app;
  }

  function listSentValues(api, fieldName) {
    const pattern = new RegExp(`name="${fieldName}"\\s+(.+)`);
    return api.getRequests(IMPORT_ROUTE).map(({ body }) => body.match(pattern)[1]);
  }

  test('a member who is not the manager sees who can import', async () => {
    await openImport({ role: 'tenant' });

    await expectText('Only the manager can import');
  });

  test('cancelling the picker sends nothing', async () => {
    const { api } = await openImport({ documents: { pickCsvFile: async () => null } });

    await pressButton('Choose file');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
  });

  test('a picker failure is explained', async () => {
    await openImport({
      documents: { pickCsvFile: () => Promise.reject(new Error('Copy failed')) },
    });

    await pressButton('Choose file');

    await expectText(/That file couldn’t be opened/);
  });

  test('a file above MAX_IMPORT_BYTES is refused before the upload', async () => {
    const pickCsvFile = async () => ({ name: 'large.csv', sizeBytes: MAX_IMPORT_BYTES + 1 });
    const { api } = await openImport({ documents: { pickCsvFile } });

    await pressButton('Choose file');

    await expectText(/file is too large/);
    expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
  });

  test('an ambiguous date is shown with its value and line', async () => {
    const details = { lineNumber: 3, value: '01/02/2026' };
    await openImport({ reply: createErrorReply(400, 'import_date_ambiguous', details) });

    await pressButton('Choose file');

    await expectText(/“01\/02\/2026” on line 3/);
  });

  test('a suggested member is preselected, and anyone else is a new guest', async () => {
    await openImport();

    await pressButton('Choose file');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Sita Rai, Sita' })).toBeOnTheScreen(),
    );
    expect(screen.getByRole('button', { name: 'Bora, New guest' })).toBeOnTheScreen();
  });

  test('choosing a member who is already matched makes the other name a new guest', async () => {
    const { api, tenant } = await openImport();
    await pressButton('Choose file');

    await pressButton('Bora, New guest');
    await pressControl('radio', /Now matched to Sita Rai/);
    await pressButton('Preview import');

    await screen.findByText('Ready to import');
    const sentMapping = JSON.parse(listSentValues(api, 'memberMapping').at(-1));
    expect(sentMapping).toEqual({ 'Sita Rai': null, Bora: tenant.id });
  });

  test("the preview compares each balance with the file's total", async () => {
    await openPreview();

    expect(screen.getByText('Matches the file')).toBeOnTheScreen();
    expect(screen.getByText('Differs by ₩1')).toBeOnTheScreen();
  });

  test('the preview does not count an existing balance as a difference', async () => {
    const amounts = { netMinor: 7000, importedNetMinor: 2000, fileTotalMinor: 2000 };
    const people = [{ name: 'Sita', memberId: null, matchesFile: true, ...amounts }];
    await openPreview({ summary: { people } });

    expect(screen.queryByText(/Differs by/)).toBeNull();
  });

  test('a typed rate is sent with the preview', async () => {
    const { api } = await openImport({
      summary: { otherCurrencies: [{ currency: 'USD', rowCount: 1 }] },
    });
    await pressButton('Choose file');

    await enterText('Rate from USD to KRW', '1,400.5');
    await pressButton('Preview import');

    await screen.findByText('Ready to import');
    expect(listSentValues(api, 'exchangeRates').at(-1)).toBe('{"USD":"1400.5"}');
  });

  test('a file above the member limit can still be matched to members', async () => {
    const details = { maxMemberCount: 100, preview: buildSummary(buildProperty('landlord')) };
    await openImport({ reply: createErrorReply(409, 'member_limit_reached', details) });

    await pressButton('Choose file');

    await expectText('Who is who?');
  });

  test('a changed file is not added to an import of 1.0.0 without a warning', async () => {
    await openPreview({ summary: { missingPermanentRowCount: 1, isChoiceRequired: true } });

    expect(screen.getByText('This could count expenses twice')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose an option above' })).toBeDisabled();
  });

  test('the preview names a total row that disagrees', async () => {
    await openPreview({ summary: { mismatchedTotals: [{ lineNumber: 10, currency: 'KRW' }] } });

    expect(screen.getByText(/The total on line 10 doesn’t match/)).toBeOnTheScreen();
  });

  test('the confirmation of an undo lists an entry that was edited since', async () => {
    const counts = { expenseCount: 2, settlementCount: 0 };
    const pastImport = {
      id: 'import-1',
      createdAt: '2027-01-09T03:00:00Z',
      canUndo: true,
      ...counts,
    };
    const routes = {
      'GET /spaces/:spaceId/imports': { items: [pastImport] },
      'GET /spaces/:spaceId/imports/:importId/undo': {
        ...counts,
        editedCount: 1,
        editedEntries: [{ id: 'sofa', title: 'Blue sofa', date: '2026-11-20', amountMinor: 9000 }],
        returningMemberIds: [],
        blockingMemberIds: [],
      },
    };
    await openImport({ routes });

    await pressButton(/^Undo the import of/);

    await expectText('Blue sofa');
  });

  test('the preview shows the line and reason of a skipped row', async () => {
    const skippedRows = [{ lineNumber: 4, code: 'other_currency', title: 'eSIM', currency: 'USD' }];
    await openPreview({ summary: { skippedRows } });

    await expectText('Line 4');
    expect(screen.getByText('It’s in USD, a different currency.')).toBeOnTheScreen();
  });

  test('a file with nothing new cannot be confirmed', async () => {
    await openPreview({ summary: { expenseCount: 0, settlementCount: 0, duplicateCount: 6 } });

    expect(screen.getByText(/6 rows are already here/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  test('going back from the preview returns to the matches', async () => {
    await openPreview();

    await pressButton('Back');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Sita Rai, Sita' })).toBeOnTheScreen(),
    );
  });

  test('only the confirmation is not a dry run', async () => {
    const { api } = await openPreview();

    await pressButton('Import 3 entries');

    await screen.findByText('Import complete');
    expect(listSentValues(api, 'isDryRun')).toEqual(['true', 'true', 'false']);
  });

  test('progress is shown until the import responds', async () => {
    const { api } = await openPreview();
    api.setRoutes({ [IMPORT_ROUTE]: PENDING_REPLY });

    await pressButton('Import 3 entries');

    await expectText('Saving everything…');
  });

  test('a failed import can be repeated with the same id', async () => {
    const { api, tenant } = await openPreview();
    api.setRoutes({ [IMPORT_ROUTE]: createErrorReply(500, 'internal_error') });
    await pressButton('Import 3 entries');
    await screen.findByText(/Something went wrong/);

    api.setRoutes({ [IMPORT_ROUTE]: buildSummary({ tenant }) });
    await pressButton('Import 3 entries');

    await screen.findByText('Import complete');
    const [failedId, repeatedId] = listSentValues(api, 'id').slice(-2);
    expect(repeatedId).toBe(failedId);
  });
});
