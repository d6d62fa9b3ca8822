import { chooseFile, openScreen, pressButton } from '../sceneSteps.js';

const SAMPLE_CSV = `Date,Description,Category,Cost,Currency,Minjun Kim,Sita Sharma,Ayesha,Lucas Meyer

2026-08-14,KTX to Busan,Bus/train,238000.00,KRW,178500.00,-59500.00,-59500.00,-59500.00
2026-08-14,Guesthouse,Hotel,320000.00,KRW,-80000.00,240000.00,-80000.00,-80000.00
2026-08-15,Jagalchi dinner,Dining out,96000.00,KRW,-24000.00,-24000.00,72000.00,-24000.00
2026-08-15,eSIM,General,18.00,USD,-9.00,0.00,0.00,9.00
2026-08-16,Souvenirs,Gifts,15000.00,KRW,0.00,0.00,0.00,0.00
2026-09-02,Lucas paid Sita,Payment,100000.00,KRW,0.00,-100000.00,0.00,100000.00

2026-09-30,Total balance, , ,KRW,74500.00,56500.00,-67500.00,-63500.00
`;

const AMBIGUOUS_DATE_CSV = SAMPLE_CSV.replace('2026-08-14', '08/09/2026');
const OTHER_CURRENCY_CSV = SAMPLE_CSV.replaceAll(',KRW,', ',EUR,');

const MISMATCHED_TOTAL_CSV = SAMPLE_CSV.replace('74500.00', '84500.00');

const PAST_IMPORTS = [
  {
    id: 'latest',
    createdAt: '2026-10-02T03:00:00Z',
    expenseCount: 42,
    settlementCount: 3,
    canUndo: true,
  },
  {
    id: 'first',
    createdAt: '2026-03-14T03:00:00Z',
    expenseCount: 118,
    settlementCount: 9,
    canUndo: false,
  },
];
const CHANGED_IMPORTS = [{ ...PAST_IMPORTS[0], rowCount: 45, missingRowCount: 2 }];
const REMOVAL = {
  expenseCount: 42,
  settlementCount: 3,
  editedCount: 2,
  editedEntries: [
    { id: 'train', title: 'KTX to Busan', date: '2026-08-14', amountMinor: 241_000 },
    { id: 'dinner', title: 'Jagalchi dinner', date: '2026-08-15', amountMinor: 102_000 },
  ],
  returningMemberIds: [],
  blockingMemberIds: [],
};

async function chooseCsv(context, csv = SAMPLE_CSV) {
  await openScreen(context, 'Import', 'busan');
  const file = { name: 'summer-trip_export.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await chooseFile(context, 'import.intro.chooseFile', file);
}

/** Returns the preview's response. */
async function openPreview(context, csv) {
  await chooseCsv(context, csv);
  await context.waitUntilSettled();
  const responsePromise = context.page.waitForResponse(/\/imports$/);
  await pressButton(context, 'import.people.preview');
  const preview = await (await responsePromise).json();
  await context.waitUntilSettled();
  return preview;
}

function confirmImport(context, { expenseCount, settlementCount }) {
  return pressButton(context, 'import.preview.confirm', {
    values: { count: expenseCount + settlementCount },
  });
}

/** Shows the sample's preview with `overrides`, and returns that preview. */
async function openStubbedPreview(context, overrides) {
  const preview = { ...(await openPreview(context)), ...overrides };
  await context.stubRequests('/imports', preview);
  await pressButton(context, 'common.back');
  await pressButton(context, 'import.people.preview');
  await context.waitUntilSettled();
  return preview;
}

function openChoice(context) {
  return openStubbedPreview(context, { changedImports: CHANGED_IMPORTS, isChoiceRequired: true });
}

async function chooseReplacement(context) {
  const preview = await openChoice(context);
  await context.stubRequests('/imports', { ...preview, isChoiceRequired: false, removal: REMOVAL });
  await context.page.getByRole('radio').first().click();
  await context.waitUntilSettled();
}

async function openPastImports(context) {
  await context.stubRequests('/imports', { items: PAST_IMPORTS });
  await openScreen(context, 'Import', 'busan');
}

/** `routeUndoPreview` decides the response of the undo's preview. */
async function openUndo(context, routeUndoPreview) {
  await openPastImports(context);
  await routeUndoPreview('/undo');
  await context.page.getByText(await context.translate('common.undo'), { exact: true }).click();
}

function createImportScene(name, show) {
  return { name, account: 'minjun', show };
}

// No scene lets a confirmed import reach the server, since it would change the other scenes' data.
export const importExportScenes = [
  createImportScene('import-file', (context) => openScreen(context, 'Import', 'busan')),
  createImportScene('import-file-error', (context) => chooseCsv(context, AMBIGUOUS_DATE_CSV)),
  createImportScene('import-people', (context) => chooseCsv(context)),
  createImportScene('import-people-picker', async (context) => {
    await chooseCsv(context);
    await context.page.getByRole('button', { name: 'Lucas Meyer' }).click();
  }),
  createImportScene('import-preview', (context) => openPreview(context)),
  createImportScene('import-preview-skipped', async (context) => {
    await openPreview(context);
    await context.page.getByText('Souvenirs').scrollIntoViewIfNeeded();
  }),
  createImportScene('import-preview-empty', (context) => openPreview(context, OTHER_CURRENCY_CSV)),
  createImportScene('import-preview-total', (context) =>
    openPreview(context, MISMATCHED_TOTAL_CSV),
  ),
  createImportScene('import-rate-error', async (context) => {
    await chooseCsv(context);
    await context.page.getByRole('textbox').fill('0');
    await pressButton(context, 'import.people.preview');
  }),
  createImportScene('import-people-missing', async (context) => {
    const preview = await openPreview(context);
    const [person, ...people] = preview.people;
    const missingMemberIds = [person.memberId];
    await context.stubRequests('/imports', { ...preview, people, missingMemberIds });
    await pressButton(context, 'common.back');
    await pressButton(context, 'import.people.preview');
    await context.waitUntilSettled();
    await pressButton(context, 'common.back');
  }),
  createImportScene('import-choice', openChoice),
  createImportScene('import-choice-permanent', (context) =>
    openStubbedPreview(context, { missingPermanentRowCount: 2, isChoiceRequired: true }),
  ),
  createImportScene('import-replace', chooseReplacement),
  createImportScene('import-replace-confirmation', async (context) => {
    await chooseReplacement(context);
    await pressButton(context, 'import.choice.replace');
  }),
  createImportScene('import-past', openPastImports),
  createImportScene('import-undo', (context) =>
    openUndo(context, (path) => context.stubRequests(path, REMOVAL)),
  ),
  createImportScene('import-undo-blocked', async (context) => {
    const blockingMemberIds = [context.demo.members.busan.ayesha.id];
    await openUndo(context, (path) =>
      context.stubRequests(path, { ...REMOVAL, blockingMemberIds }),
    );
  }),
  createImportScene('import-undo-loading', (context) => openUndo(context, context.holdRequests)),
  createImportScene('import-undo-error', (context) => openUndo(context, context.failRequests)),
  createImportScene('import-progress', async (context) => {
    const preview = await openPreview(context);
    await context.holdRequests('/imports');
    await confirmImport(context, preview);
  }),
  createImportScene('import-result', async (context) => {
    const preview = await openPreview(context);
    await context.stubRequests('/imports', preview, 201);
    await confirmImport(context, preview);
  }),
  {
    name: 'import-manager-only',
    account: 'sita',
    show: (context) => openScreen(context, 'Import', 'busan'),
  },
  {
    name: 'export-member',
    account: 'sita',
    show: (context) => openScreen(context, 'Export', 'mapo'),
  },
  {
    name: 'export-manager',
    account: 'landlord',
    show: (context) => openScreen(context, 'Export', 'mapo'),
  },
  {
    name: 'export-year-picker',
    account: 'landlord',
    async show(context) {
      await openScreen(context, 'Export', 'mapo');
      await pressButton(context, 'export.rent.year');
    },
  },
];
