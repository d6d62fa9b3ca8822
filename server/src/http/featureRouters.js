import { createAccountRouter } from '../features/account/accountRoutes.js';
import { createActivityRouter } from '../features/activities/activityRoutes.js';
import { createAnnouncementRouter } from '../features/announcements/announcementRoutes.js';
import { createBalanceRouter } from '../features/balances/balanceRoutes.js';
import { createBankDetailsRouter } from '../features/bankDetails/bankDetailsRoutes.js';
import { createBillRouter } from '../features/bills/billRoutes.js';
import { createChatRouter } from '../features/chat/chatRoutes.js';
import { createDashboardRouter } from '../features/dashboard/dashboardRoutes.js';
import { createDepositRouter } from '../features/deposits/depositRoutes.js';
import { createExpensePhotoRouter } from '../features/expenses/expensePhotoRoutes.js';
import { createExpenseRouter } from '../features/expenses/expenseRoutes.js';
import { createSuggestionRouter } from '../features/expenses/suggestionRoutes.js';
import { createExportRouter } from '../features/exports/exportRoutes.js';
import { createHomeRouter } from '../features/home/homeRoutes.js';
import { createImportRouter } from '../features/imports/importRoutes.js';
import { createInsightRouter } from '../features/insights/insightRoutes.js';
import { createInviteRouter } from '../features/invites/inviteRoutes.js';
import { createOperatorRouter } from '../features/legal/legalRoutes.js';
import { createMaintenanceRouter } from '../features/maintenance/maintenanceRoutes.js';
import { createMemberRouter } from '../features/members/memberRoutes.js';
import { createMoveOutRouter } from '../features/moveOut/moveOutRoutes.js';
import { createNotificationRouter } from '../features/notifications/notificationRoutes.js';
import { createReminderRouter } from '../features/reminders/reminderRoutes.js';
import { createChargeRouter } from '../features/rent/chargeRoutes.js';
import { createRentCostRouter } from '../features/rent/costRoutes.js';
import { createReceiptRouter } from '../features/rent/receiptRoutes.js';
import { createRentAccountRouter } from '../features/rent/rentAccountRoutes.js';
import { createSettlementRouter } from '../features/settlements/settlementRoutes.js';
import { createSpaceRouter } from '../features/spaces/spaceRoutes.js';
import { createStatementRouter } from '../features/statements/statementRoutes.js';
import { createTenancyRouter } from '../features/tenancies/tenancyRoutes.js';

/**
 * The routers that need a session and a profile. Each declares full paths below /api, and finds
 * `request.membership` set on every path below /spaces/:spaceId.
 */
export const FEATURE_ROUTERS = [
  createAccountRouter,
  createOperatorRouter,
  createSpaceRouter,
  createHomeRouter,
  createDashboardRouter,
  createMemberRouter,
  createInviteRouter,
  createExpenseRouter,
  createExpensePhotoRouter,
  createSuggestionRouter,
  createBalanceRouter,
  createSettlementRouter,
  createStatementRouter,
  createReminderRouter,
  createInsightRouter,
  createActivityRouter,
  createBankDetailsRouter,
  createImportRouter,
  createExportRouter,
  createTenancyRouter,
  createRentAccountRouter,
  createChargeRouter,
  createRentCostRouter,
  createReceiptRouter,
  createDepositRouter,
  createMoveOutRouter,
  createBillRouter,
  createNotificationRouter,
  createAnnouncementRouter,
  createChatRouter,
  createMaintenanceRouter,
];
