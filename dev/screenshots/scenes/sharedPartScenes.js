import { openScreen, openTab, pressButton } from '../sceneSteps.js';
import { fillForm } from './expenseScenes.js';

export const sharedPartScenes = [
  { name: 'parts-owing-card', account: 'ayesha', show: (context) => openTab(context, 'Balances') },
  {
    name: 'parts-toast-above-tabs',
    account: 'sita',
    async show(context) {
      await fillForm(context);
      await pressButton(context, 'expenses.save');
    },
  },
  {
    name: 'parts-toast-above-sheet',
    account: 'landlord',
    async show(context) {
      await openScreen(context, 'Members');
      await pressButton(context, 'invites.showCode');
      await pressButton(context, 'invites.copy');
    },
  },
  {
    name: 'parts-month-chooser',
    account: 'sita',
    async show(context) {
      await fillForm(context);
      await pressButton(context, 'common.today');
      const monthButton = context.page
        .getByRole('dialog')
        .getByRole('button', { name: /\p{Nd}{4}/u });
      await monthButton.click();
    },
  },
];
