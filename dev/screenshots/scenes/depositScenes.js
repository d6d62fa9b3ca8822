import { createShowForMember } from '../sceneBuilders.js';
import { pressButton } from '../sceneSteps.js';

const showDeductionForm = createShowForMember('DepositEntryForm', 'mapo', 'sita', {
  entry: { type: 'deduction', amountMinor: 4_000_000 },
});

async function showEntryEditor({ demo, navigate }) {
  const [spaceId, memberId] = [demo.spaces.mapo.id, demo.members.mapo.sita.id];
  const depositPath = `/spaces/${spaceId}/members/${memberId}/deposit`;
  const { entries } = await demo.accounts.landlord.api.get(depositPath);
  await navigate('DepositEntryForm', { spaceId, memberId, entry: entries[0] });
}

export const depositScenes = [
  {
    name: 'deposits-manager',
    account: 'landlord',
    show: createShowForMember('Deposits', 'sinchon'),
  },
  { name: 'deposits-tenant', account: 'sita', show: createShowForMember('Deposits', 'mapo') },
  {
    name: 'deposits-stress',
    account: 'stressLandlord',
    show: createShowForMember('Deposits', 'stress'),
  },
  {
    name: 'deposits-detail',
    account: 'landlord',
    show: createShowForMember('DepositDetail', 'mapo', 'sita'),
  },
  {
    name: 'deposits-empty',
    account: 'landlord',
    prepare: (context) => context.stubRequests('/deposits', { items: [] }),
    show: createShowForMember('Deposits', 'mapo'),
  },
  { name: 'deposits-entry-edit', account: 'landlord', show: showEntryEditor },
  {
    name: 'deposits-entry-errors',
    account: 'landlord',
    async show(context) {
      await showDeductionForm(context);
      await pressButton(context, 'deposits.form.save');
    },
  },
  {
    name: 'deposits-entry-delete',
    account: 'landlord',
    async show(context) {
      await showEntryEditor(context);
      await pressButton(context, 'deposits.form.delete');
    },
  },
];
