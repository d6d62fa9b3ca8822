import base from './en.json';
import bn from './bn.json';
import hi from './hi.json';
import ko from './ko.json';
import ne from './ne.json';
import ur from './ur.json';
import transfer from './en/transfer.json';

const en = { ...base, ...transfer, errors: { ...base.errors, ...transfer.errors } };

export const TRANSLATIONS = { en, ko, hi, ne, bn, ur };
