import { COMMUNITY_ERRORS } from './errors/communityErrors.js';
import { CORE_ERRORS } from './errors/coreErrors.js';
import { DESIGN_ERRORS } from './errors/designErrors.js';
import { LEDGER_ERRORS } from './errors/ledgerErrors.js';
import { NOTIFY_ERRORS } from './errors/notifyErrors.js';
import { OVERVIEW_ERRORS } from './errors/overviewErrors.js';
import { RENT_ERRORS } from './errors/rentErrors.js';
import { TRANSFER_ERRORS } from './errors/transferErrors.js';

/** Every API error code, with its HTTP status and its message for developers. */
export const ERROR_CATALOGUE = {
  ...CORE_ERRORS,
  ...LEDGER_ERRORS,
  ...RENT_ERRORS,
  ...OVERVIEW_ERRORS,
  ...NOTIFY_ERRORS,
  ...COMMUNITY_ERRORS,
  ...DESIGN_ERRORS,
  ...TRANSFER_ERRORS,
};
