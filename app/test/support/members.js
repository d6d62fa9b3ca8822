import { buildMember } from './builders';

export const landlord = buildMember({ name: 'Jiyoung', role: 'landlord', isManager: true });
export const sita = buildMember({ name: 'Sita' });
export const minjun = buildMember({ name: 'Minjun' });
export const ayesha = buildMember({ name: 'Ayesha' });
export const guest = buildMember({ name: 'Rafi', role: 'guest' });
