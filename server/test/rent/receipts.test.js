import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { MAX_RECEIPTS_PER_CHARGE } from '@hanjip/domain/rentCharges';
import sharp from 'sharp';
import { getBody } from '../support/apiClient.js';
import { assertError } from '../support/assertions.js';
import { setSeoulTime } from '../support/clock.js';
import {
  createChargedProperty,
  getCharge,
  listRentNotificationTypes,
  postReceipt,
  RECEIPT_JPEG,
  rejectReceipt,
  verifyReceipt,
} from '../support/rentBuilders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function assertEveryFileHasReceipt() {
  const { rows } = await server.pool.query(
    'SELECT file_path FROM receipts WHERE file_path IS NOT NULL',
  );
  const fileNames = await readdir(server.uploadDirectory);
  assert.deepEqual(new Set(fileNames), new Set(rows.map((row) => row.file_path)));
}

async function getChargeState(property) {
  const { status, isOverdue } = await getCharge(property);
  return { status, isOverdue };
}

test('acceptance check 7: a rejected receipt is uploaded again and verified', async () => {
  const property = await createChargedProperty(server);

  await getBody(rejectReceipt(property, await getBody(postReceipt(property))));
  assert.deepEqual(await getChargeState(property), { status: 'rejected', isOverdue: false });

  await setSeoulTime(server, '2027-01-26');
  assert.deepEqual(await getChargeState(property), { status: 'rejected', isOverdue: true });

  const secondReceipt = await getBody(postReceipt(property));
  assert.deepEqual(await getChargeState(property), { status: 'submitted', isOverdue: false });

  await getBody(verifyReceipt(property, secondReceipt));
  assert.deepEqual(await getChargeState(property), { status: 'paid', isOverdue: false });
});

describe('uploading a receipt', () => {
  test('notifies the manager', async () => {
    const property = await createChargedProperty(server);

    await getBody(postReceipt(property));

    const types = await listRentNotificationTypes(server, property.landlord);
    assert.deepEqual(types, ['receipt_submitted']);
  });

  test('shows a photo with EXIF orientation 6 upright to the landlord', async () => {
    const property = await createChargedProperty(server);
    const file = await sharp(RECEIPT_JPEG).withMetadata({ orientation: 6 }).toBuffer();
    const receipt = await getBody(postReceipt(property, { file }));

    const jpeg = await getBody(
      property.landlord.get(`${property.path}/receipts/${receipt.id}/file`),
    );

    const { width, height } = await sharp(jpeg).metadata();
    assert.deepEqual({ width, height }, { width: 30, height: 40 });
  });

  test('twice at once with one id stores one receipt and one file', async () => {
    const property = await createChargedProperty(server);
    const id = randomUUID();

    const responses = await Promise.all([
      postReceipt(property, { id }),
      postReceipt(property, { id }),
    ]);

    assert.deepEqual(responses.map((response) => response.status).sort(), [200, 201]);
    assert.equal((await getCharge(property)).receipts.length, 1);
    await assertEveryFileHasReceipt();
  });

  test('again with the same id does not reopen a rejected charge', async () => {
    const property = await createChargedProperty(server);
    const receipt = await getBody(postReceipt(property));
    await getBody(rejectReceipt(property, receipt));

    await getBody(postReceipt(property, { id: receipt.id }));

    assert.equal((await getCharge(property)).status, 'rejected');
  });

  test("with the id of another charge's receipt is refused", async () => {
    const otherReceipt = await getBody(postReceipt(await createChargedProperty(server)));
    const property = await createChargedProperty(server);

    assertError(await postReceipt(property, { id: otherReceipt.id }), 409, 'id_conflict');
  });

  test('that is not an image leaves the charge without a receipt', async () => {
    const property = await createChargedProperty(server);

    const response = await postReceipt(property, { file: Buffer.from('%PDF-1.7') });

    assertError(response, 415, 'photo_invalid');
    const { status, receipts } = await getCharge(property);
    assert.deepEqual({ status, receipts }, { status: 'pending', receipts: [] });
  });

  test('for a paid charge is refused and leaves no file', async () => {
    const property = await createChargedProperty(server);
    await getBody(property.landlord.put(`${property.chargePath}/payment`));

    assertError(await postReceipt(property), 409, 'charge_already_paid');
    await assertEveryFileHasReceipt();
  });

  test('replaces one that awaits review and keeps it in the history', async () => {
    const property = await createChargedProperty(server);
    const firstReceipt = await getBody(postReceipt(property));

    const secondReceipt = await getBody(postReceipt(property));

    assert.deepEqual((await getCharge(property)).receipts, [
      secondReceipt,
      { ...firstReceipt, isReplaced: true },
    ]);
  });

  test('is refused beyond the limit per charge', async () => {
    const property = await createChargedProperty(server);
    for (let index = 0; index < MAX_RECEIPTS_PER_CHARGE; index += 1) {
      await getBody(postReceipt(property));
    }

    assertError(await postReceipt(property), 409, 'receipt_limit_reached');
  });
});

describe('deciding on a receipt', () => {
  async function createSubmittedProperty() {
    const property = await createChargedProperty(server);
    return { property, receipt: await getBody(postReceipt(property)) };
  }

  test('records on the charge who verified it and when', async () => {
    const { property, receipt } = await createSubmittedProperty();

    await getBody(verifyReceipt(property, receipt));

    const { decidedByMemberId, decidedAt } = await getCharge(property);
    assert.deepEqual(
      [decidedByMemberId, decidedAt],
      [property.landlord.memberId, server.clock.now().toISOString()],
    );
  });

  test('shows a free-text reason on the charge', async () => {
    const { property, receipt } = await createSubmittedProperty();

    await getBody(rejectReceipt(property, receipt, ' 관리비가 빠졌어요 '));

    assert.equal((await getCharge(property)).latestReceipt.rejectReason, '관리비가 빠졌어요');
  });

  test('refuses a rejection with a blank reason', async () => {
    const { property, receipt } = await createSubmittedProperty();

    assertError(await rejectReceipt(property, receipt, ' '), 400, 'validation_failed');
  });

  test('notifies the tenant once when the request is repeated', async () => {
    const { property, receipt } = await createSubmittedProperty();

    await getBody(verifyReceipt(property, receipt));
    await getBody(verifyReceipt(property, receipt));

    const types = await listRentNotificationTypes(server, property.tenant);
    assert.deepEqual(types, ['receipt_verified']);
  });

  test('refuses to verify a rejected receipt', async () => {
    const { property, receipt } = await createSubmittedProperty();
    await getBody(rejectReceipt(property, receipt));

    assertError(await verifyReceipt(property, receipt), 409, 'receipt_already_decided');
  });

  test('refuses to verify a replaced receipt', async () => {
    const { property, receipt } = await createSubmittedProperty();
    await getBody(postReceipt(property));

    assertError(await verifyReceipt(property, receipt), 409, 'receipt_replaced');
  });

  test('refuses to reject the receipt of a charge that was marked paid', async () => {
    const { property, receipt } = await createSubmittedProperty();
    await getBody(property.landlord.put(`${property.chargePath}/payment`));

    assertError(await rejectReceipt(property, receipt), 409, 'charge_already_paid');
  });
});

test('"I paid" without a photo is verified as a cash payment', async () => {
  const property = await createChargedProperty(server);
  const fields = { id: randomUUID(), method: 'cash' };
  const receipt = await getBody(property.tenant.post(`${property.chargePath}/receipts`, fields));

  await getBody(verifyReceipt(property, receipt));

  const { status, allocations } = await getCharge(property);
  assert.deepEqual([receipt.hasPhoto, status, allocations[0].method], [false, 'paid', 'cash']);
});
