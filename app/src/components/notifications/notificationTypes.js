/** Returns a `getRoute` for the screen `name`, which takes the named params of the notification. */
function createScreenRouteGetter(name, ...paramNames) {
  return ({ spaceId, params }) => [
    name,
    { spaceId, ...Object.fromEntries(paramNames.map((key) => [key, params[key]])) },
  ];
}

function createTabRouteGetter(screen) {
  return ({ spaceId }) => ['Space', { spaceId, screen }];
}

const getExpenseRoute = createScreenRouteGetter('ExpenseDetail', 'expenseId');
const getChargeRoute = createScreenRouteGetter('ChargeDetail', 'chargeId');
const getBillRoute = createScreenRouteGetter('BillDetail', 'billId');
const getBillAmountRoute = createScreenRouteGetter('BillAmount', 'billId', 'period');
const getMaintenanceRoute = createScreenRouteGetter('MaintenanceDetail', 'requestId');
const getReportRoute = createScreenRouteGetter('MessageReport', 'messageId');
const getMembersRoute = createScreenRouteGetter('Members');
const getBalancesRoute = createTabRouteGetter('Balances');
const getChatRoute = createTabRouteGetter('Chat');
const getFeedRoute = createTabRouteGetter('Feed');
const getRentRoute = createTabRouteGetter('Rent');
const getDepositRoute = createScreenRouteGetter('Deposits');
const getMoveOutRoute = createScreenRouteGetter('MoveOut', 'memberId');

/** A payment has a `chargeId` only if it named a charge. */
function getRentPaymentRoute(notification) {
  return (notification.params.chargeId ? getChargeRoute : getRentRoute)(notification);
}

function getJoinRoute({ spaceId, params: { canMerge, memberId, claimedMemberId } }) {
  if (!canMerge) return ['Members', { spaceId }];
  const sourceMemberId = claimedMemberId ?? undefined;
  return ['MergeMembers', { spaceId, targetMemberId: memberId, sourceMemberId }];
}

function getManagerRoute({ spaceId, params }) {
  return [params.needsRentAccountConfirmation ? 'SpaceSettings' : 'Space', { spaceId }];
}

const NOTIFICATION_TYPES = {
  expense_added: { icon: 'receipt-text-outline', tone: 'teal', getRoute: getExpenseRoute },
  settlement_recorded: { icon: 'cash-check', tone: 'success', getRoute: getBalancesRoute },
  settlement_undone: { icon: 'undo', tone: 'neutral', getRoute: getBalancesRoute },
  balance_reminder: { icon: 'bell-ring-outline', tone: 'warning', getRoute: getBalancesRoute },
  rent_reminder: { icon: 'bell-ring-outline', tone: 'warning', getRoute: getChargeRoute },
  receipt_submitted: { icon: 'file-check-outline', tone: 'info', getRoute: getChargeRoute },
  receipt_verified: { icon: 'check-decagram-outline', tone: 'success', getRoute: getChargeRoute },
  receipt_rejected: { icon: 'close-circle-outline', tone: 'danger', getRoute: getChargeRoute },
  rent_marked_paid: { icon: 'check-decagram-outline', tone: 'success', getRoute: getChargeRoute },
  rent_payment_recorded: { icon: 'cash-check', tone: 'success', getRoute: getRentRoute },
  rent_payment_corrected: { icon: 'pencil-outline', tone: 'warning', getRoute: getRentRoute },
  rent_payment_undone: { icon: 'undo', tone: 'warning', getRoute: getRentPaymentRoute },
  rent_refund_recorded: { icon: 'cash-refund', tone: 'info', getRoute: getRentRoute },
  rent_refund_undone: { icon: 'undo', tone: 'warning', getRoute: getRentRoute },
  rent_charge_changed: { icon: 'home-edit-outline', tone: 'warning', getRoute: getChargeRoute },
  rent_terms_changed: { icon: 'file-document-edit-outline', tone: 'info', getRoute: getRentRoute },
  rent_cost_billed: { icon: 'flash-outline', tone: 'warning', getRoute: getRentRoute },
  rent_cost_removed: { icon: 'flash-off-outline', tone: 'neutral', getRoute: getRentRoute },
  deposit_entry_corrected: { icon: 'pencil-outline', tone: 'warning', getRoute: getDepositRoute },
  deposit_entry_deleted: { icon: 'trash-can-outline', tone: 'warning', getRoute: getDepositRoute },
  lease_ending: { icon: 'calendar-arrow-right', tone: 'warning', getRoute: getMoveOutRoute },
  move_out_settled: { icon: 'truck-outline', tone: 'purple', getRoute: getMoveOutRoute },
  rent_due_soon: { icon: 'calendar-clock', tone: 'warning', getRoute: getChargeRoute },
  rent_overdue: { icon: 'calendar-alert', tone: 'danger', getRoute: getChargeRoute },
  bill_due_soon: { icon: 'repeat', tone: 'warning', getRoute: getBillRoute },
  bill_overdue: { icon: 'calendar-alert', tone: 'danger', getRoute: getBillRoute },
  bill_amount_requested: { icon: 'pencil-outline', tone: 'warning', getRoute: getBillAmountRoute },
  bill_amount_overdue: { icon: 'calendar-alert', tone: 'danger', getRoute: getBillAmountRoute },
  bill_paused: { icon: 'pause-circle-outline', tone: 'warning', getRoute: getBillRoute },
  announcement_posted: { icon: 'bullhorn-outline', tone: 'purple', getRoute: getFeedRoute },
  chat_message: { icon: 'chat-outline', tone: 'info', getRoute: getChatRoute },
  chat_message_reported: { icon: 'flag-outline', tone: 'danger', getRoute: getReportRoute },
  maintenance_created: { icon: 'wrench-outline', tone: 'orange', getRoute: getMaintenanceRoute },
  maintenance_updated: { icon: 'wrench-outline', tone: 'orange', getRoute: getMaintenanceRoute },
  member_joined: { icon: 'account-plus-outline', tone: 'pink', getRoute: getJoinRoute },
  member_merged: { icon: 'call-merge', tone: 'teal', getRoute: getBalancesRoute },
  member_removed: { icon: 'account-remove-outline', tone: 'neutral', getRoute: () => null },
  manager_assigned: { icon: 'account-key-outline', tone: 'purple', getRoute: getManagerRoute },
  management_ended: { icon: 'account-switch-outline', tone: 'purple', getRoute: getBalancesRoute },
  tenant_left: { icon: 'logout', tone: 'neutral', getRoute: getMembersRoute },
  tenant_account_deleted: {
    icon: 'account-off-outline',
    tone: 'warning',
    getRoute: getMembersRoute,
  },
};

// A server that is newer than the installed app can send a type that is not listed above.
const UNKNOWN_TYPE = { icon: 'bell-outline', tone: 'neutral', getRoute: getBalancesRoute };

/** Returns the `icon` and `tone` of `type`, and `getRoute(notification)` -> `[name, params]` or null. */
export function getNotificationType(type) {
  return NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE;
}
