import bn from './bn.json';
import en from './en.json';
import hi from './hi.json';
import ko from './ko.json';
import ne from './ne.json';
import ur from './ur.json';

export const TRANSLATIONS = { en, ko, hi, ne, bn, ur };
