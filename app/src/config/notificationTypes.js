/** Returns a `getRoute` for the screen `name`, which takes the named params of the notification. */
function routeToScreen(name, ...paramNames) {
  return ({ spaceId, params }) => [
    name,
    { spaceId, ...Object.fromEntries(paramNames.map((key) => [key, params[key]])) },
  ];
}

function routeToTab(screen) {
  return ({ spaceId }) => ['Space', { spaceId, screen }];
}

const EXPENSE = routeToScreen('ExpenseDetail', 'expenseId');
const CHARGE = routeToScreen('ChargeDetail', 'chargeId');
const BILL = routeToScreen('BillDetail', 'billId');
const BILL_AMOUNT = routeToScreen('BillAmount', 'billId', 'period');
const MAINTENANCE = routeToScreen('MaintenanceDetail', 'requestId');
const MEMBERS = routeToScreen('Members');
const BALANCES = routeToTab('Balances');
const FEED = routeToTab('Feed');

const NOTIFICATION_TYPES = {
  expense_added: { icon: 'receipt-text-outline', tone: 'teal', getRoute: EXPENSE },
  settlement_recorded: { icon: 'cash-check', tone: 'success', getRoute: BALANCES },
  settlement_undone: { icon: 'undo', tone: 'neutral', getRoute: BALANCES },
  receipt_submitted: { icon: 'file-check-outline', tone: 'info', getRoute: CHARGE },
  receipt_verified: { icon: 'check-decagram-outline', tone: 'success', getRoute: CHARGE },
  receipt_rejected: { icon: 'close-circle-outline', tone: 'danger', getRoute: CHARGE },
  rent_marked_paid: { icon: 'check-decagram-outline', tone: 'success', getRoute: CHARGE },
  rent_payment_undone: { icon: 'undo', tone: 'warning', getRoute: CHARGE },
  rent_due_soon: { icon: 'calendar-clock', tone: 'warning', getRoute: CHARGE },
  rent_overdue: { icon: 'calendar-alert', tone: 'danger', getRoute: CHARGE },
  bill_due_soon: { icon: 'repeat', tone: 'warning', getRoute: BILL },
  bill_overdue: { icon: 'calendar-alert', tone: 'danger', getRoute: BILL },
  bill_amount_requested: { icon: 'pencil-outline', tone: 'warning', getRoute: BILL_AMOUNT },
  bill_amount_overdue: { icon: 'calendar-alert', tone: 'danger', getRoute: BILL_AMOUNT },
  bill_paused: { icon: 'pause-circle-outline', tone: 'warning', getRoute: BILL },
  announcement_posted: { icon: 'bullhorn-outline', tone: 'purple', getRoute: FEED },
  maintenance_created: { icon: 'wrench-outline', tone: 'orange', getRoute: MAINTENANCE },
  maintenance_updated: { icon: 'wrench-outline', tone: 'orange', getRoute: MAINTENANCE },
  member_joined: { icon: 'account-plus-outline', tone: 'pink', getRoute: MEMBERS },
};

// A server that is newer than the installed app can send a type that is not listed above.
const UNKNOWN_TYPE = { icon: 'bell-outline', tone: 'neutral', getRoute: BALANCES };

/** Returns the `icon` and `tone` of `type`, and `getRoute(notification)` -> `[name, params]`. */
export function getNotificationType(type) {
  return NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE;
}
