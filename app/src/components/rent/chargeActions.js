/** The icon and tone of each action that a manager can take on a rent charge. */
export const CHARGE_ACTION_APPEARANCES = {
  markPaid: { icon: 'cash-check', tone: 'success' },
  undoPayment: { icon: 'undo', tone: 'warning' },
  restore: { icon: 'restore', tone: 'success' },
  correct: { icon: 'pencil-outline', tone: 'info' },
  void: { icon: 'cancel', tone: 'danger' },
};
