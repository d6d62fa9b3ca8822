import { fillField, openScreen, pressButton } from '../sceneSteps.js';

function stubConflict(context, pattern, code, details) {
  const error = { code, message: 'Forced by a screenshot scene', details };
  return context.stubRequests(pattern, { error }, 409);
}

async function saveBill(context, errorCode, details) {
  await openScreen(context, 'AddBill');
  await fillField(context, 'expenses.amount', '17000');
  await fillField(context, 'bills.name', 'Internet');
  await stubConflict(context, /\/bills$/, errorCode, details);
  await pressButton(context, 'bills.save');
}

export const formScenes = [
  {
    name: 'form-already-saved',
    account: 'sita',
    show: (context) =>
      saveBill(context, 'id_reused', {
        stored: { title: 'Internet', amountMinor: 170_000, dueDay: 25 },
        isEdited: true,
      }),
  },
  {
    name: 'form-already-saved-in-sheet',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'Members');
      await pressButton(context, 'members.addGuest');
      await fillField(context, 'members.guestName', 'Hana');
      const details = { stored: { name: 'Hanna' }, isEdited: false };
      await stubConflict(context, /\/guests$/, 'id_reused', details);
      await pressButton(context, 'common.add');
    },
  },
  {
    name: 'form-currency-changed',
    account: 'sita',
    show: (context) =>
      saveBill(context, 'currency_changed', { requestCurrency: 'KRW', spaceCurrency: 'USD' }),
  },
];
