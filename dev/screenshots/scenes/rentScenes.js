import { addPeriods, getPeriod } from '@hanjip/domain/dates';
import sharp from 'sharp';
import { drawTransferReceipt } from '../../demo/drawTransferReceipt.js';
import { chooseFile, pressButton } from '../sceneSteps.js';

const UPLOAD_URL_PATTERN = /\/receipts$/;

function getScenePeriod({ demo }, monthsAgo) {
  return addPeriods(getPeriod(demo.today), -monthsAgo);
}

function openRentTab(context, spaceKey, monthsAgo = 0) {
  return context.navigate('Space', {
    spaceId: context.demo.spaces[spaceKey].id,
    screen: 'Rent',
    params: { period: getScenePeriod(context, monthsAgo) },
  });
}

async function getCharge(context, { spaceKey, tenantKey, monthsAgo = 0 }) {
  const { spaces, accounts } = context.demo;
  const query = `period=${getScenePeriod(context, monthsAgo)}`;
  const path = `/spaces/${spaces[spaceKey].id}/rent-charges?${query}`;
  const { items } = await accounts[tenantKey].api.get(path);
  return items[0];
}

async function openCharge(context, chargeKey, routeName = 'ChargeDetail') {
  const charge = await getCharge(context, chargeKey);
  const spaceId = context.demo.spaces[chargeKey.spaceKey].id;
  await context.navigate(routeName, { spaceId, chargeId: charge.id });
}

const REJECTED = { spaceKey: 'mapo', tenantKey: 'sita' };
const SUBMITTED = { spaceKey: 'mapo', tenantKey: 'minjun' };
const PAID_AFTER_REJECTION = { ...SUBMITTED, monthsAgo: 1 };
const OVERDUE = { spaceKey: 'sinchon', tenantKey: 'hana', monthsAgo: 1 };
const VOIDED = { spaceKey: 'sinchon', tenantKey: 'nusrat', monthsAgo: 3 };

/** Opens Sita's upload form and picks a receipt for her charge, after `editImage(buffer)`. */
async function pickReceipt(context, editImage = (buffer) => buffer) {
  const { page, demo } = context;
  const { bankDetails } = await demo.accounts.sita.api.get(`/spaces/${demo.spaces.mapo.id}`);
  const buffer = await drawTransferReceipt({
    senderName: demo.accounts.sita.profile.displayName,
    bankDetails,
    charge: await getCharge(context, REJECTED),
    date: demo.today,
    time: '08:40',
  });

  await openCharge(context, REJECTED, 'ReceiptUpload');
  await chooseFile(context, 'photos.chooseFromLibrary', {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await editImage(buffer),
  });
  await page.getByRole('button', { name: await context.translate('receipts.preview') }).waitFor();
}

function createTabScene(name, account, spaceKey, monthsAgo) {
  return { name, account, show: (context) => openRentTab(context, spaceKey, monthsAgo) };
}

/** Presses each of `buttonKeys` after opening the charge. */
function createChargeScene(name, account, chargeKey, buttonKeys = []) {
  return {
    name,
    account,
    async show(context) {
      await openCharge(context, chargeKey);
      for (const buttonKey of buttonKeys) await pressButton(context, buttonKey);
    },
  };
}

export const rentScenes = [
  createTabScene('rent-tenant-rejected', 'sita', 'mapo'),
  createTabScene('rent-tenant-submitted', 'minjun', 'mapo'),
  createTabScene('rent-tenant-paid', 'ayesha', 'mapo'),
  createTabScene('rent-tenant-overdue', 'hana', 'sinchon'),
  createTabScene('rent-tenant-not-set', 'newTenant', 'mangwon'),
  createTabScene('rent-tenant-stress', 'stressTenant', 'stress'),
  {
    name: 'rent-loading',
    account: 'sita',
    async show(context) {
      await context.holdRequests('/rent-account');
      await openRentTab(context, 'mapo');
    },
  },
  createChargeScene('charge-review', 'landlord', SUBMITTED),
  createChargeScene('charge-verify', 'landlord', SUBMITTED, ['receipts.verifyWithChanges']),
  createChargeScene('charge-zoom', 'landlord', SUBMITTED, ['receipts.photo']),
  {
    name: 'charge-reject',
    account: 'landlord',
    async show(context) {
      await openCharge(context, SUBMITTED);
      await pressButton(context, 'receipts.reject');
      await pressButton(context, 'receipts.rejectReasons.other', { role: 'radio' });
    },
  },
  createChargeScene('charge-rejected', 'sita', REJECTED),
  {
    name: 'charge-earlier-receipts',
    account: 'landlord',
    async show(context) {
      await openCharge(context, PAID_AFTER_REJECTION);
      const lastRow = context.page.getByText(await context.translate('rentAccount.open'));
      await lastRow.scrollIntoViewIfNeeded();
    },
  },
  createChargeScene('charge-overdue', 'landlord', OVERDUE),
  createChargeScene('charge-mark-paid', 'landlord', OVERDUE, ['rent.actions.markPaid.label']),
  createChargeScene('charge-correct', 'landlord', OVERDUE, ['rent.actions.correct.label']),
  createChargeScene('charge-void', 'landlord', OVERDUE, ['rent.actions.void.label']),
  createChargeScene('charge-voided', 'landlord', VOIDED),
  {
    name: 'receipt-choose',
    account: 'sita',
    show: (context) => openCharge(context, REJECTED, 'ReceiptUpload'),
  },
  { name: 'receipt-preview', account: 'sita', show: pickReceipt },
  {
    name: 'receipt-long-screenshot',
    account: 'sita',
    async show(context) {
      await pickReceipt(context, (buffer) =>
        sharp(buffer).extend({ bottom: 6000, extendWith: 'repeat' }).toBuffer(),
      );
      await pressButton(context, 'receipts.preview');
    },
  },
  {
    name: 'receipt-uploading',
    account: 'sita',
    async show(context) {
      await context.holdRequests(UPLOAD_URL_PATTERN);
      await pickReceipt(context);
      await pressButton(context, 'receipts.submit');
    },
  },
  {
    name: 'receipt-failed',
    account: 'sita',
    async show(context) {
      await context.failRequests(UPLOAD_URL_PATTERN);
      await pickReceipt(context);
      await pressButton(context, 'receipts.submit');
    },
  },
  {
    name: 'receipt-offline',
    account: 'sita',
    async show(context) {
      await pickReceipt(context);
      await context.setOffline(true);
    },
  },
];
