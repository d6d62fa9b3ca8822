import { accountScenes } from './accountScenes.js';
import { balanceScenes } from './balanceScenes.js';
import { billScenes } from './billScenes.js';
import { chatScenes } from './chatScenes.js';
import { collectionScenes } from './collectionScenes.js';
import { depositScenes } from './depositScenes.js';
import { expenseScenes } from './expenseScenes.js';
import { feedScenes } from './feedScenes.js';
import { formScenes } from './formScenes.js';
import { homeScenes } from './homeScenes.js';
import { importExportScenes } from './importExportScenes.js';
import { invitePageScenes } from './invitePageScenes.js';
import { ledgerScenes } from './ledgerScenes.js';
import { maintenanceScenes } from './maintenanceScenes.js';
import { membershipScenes } from './membershipScenes.js';
import { notificationScenes } from './notificationScenes.js';
import { operatorPageScenes } from './operatorPageScenes.js';
import { outboxScenes } from './outboxScenes.js';
import { rentScenes } from './rentScenes.js';
import { sharedPartScenes } from './sharedPartScenes.js';
import { tenancyScenes } from './tenancyScenes.js';
import { tenantAccountScenes } from './tenantAccountScenes.js';
import { versionScenes } from './versionScenes.js';

/**
 * A scene is `{ name, account?, path?, prepare?, show? }`. `account` is a key of the demo's accounts.
 * `prepare(context)` runs before the app loads and `show(context)` after it; see captureScene.js.
 */
export const SCENES = [
  ...accountScenes,
  ...balanceScenes,
  ...billScenes,
  ...chatScenes,
  ...collectionScenes,
  ...depositScenes,
  ...expenseScenes,
  ...outboxScenes,
  ...feedScenes,
  ...formScenes,
  ...homeScenes,
  ...importExportScenes,
  ...invitePageScenes,
  ...ledgerScenes,
  ...maintenanceScenes,
  ...membershipScenes,
  ...notificationScenes,
  ...operatorPageScenes,
  ...rentScenes,
  ...sharedPartScenes,
  ...tenancyScenes,
  ...tenantAccountScenes,
  ...versionScenes,
];
