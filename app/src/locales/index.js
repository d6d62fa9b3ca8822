import community from './en/community.json';
import core from './en/core.json';
import design from './en/design.json';
import lead from './en/lead.json';
import ledger from './en/ledger.json';
import notify from './en/notify.json';
import overview from './en/overview.json';
import rent from './en/rent.json';
import transfer from './en/transfer.json';

const parts = [community, core, design, lead, ledger, notify, overview, rent, transfer];
const en = Object.assign({}, ...parts, {
  errors: Object.assign({}, ...parts.map((part) => part.errors)),
});

export const TRANSLATIONS = { en };
