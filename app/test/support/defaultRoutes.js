import { buildChanges } from '../chat/messageBuilders';
import { buildDashboard, buildHome } from '../home/homeFixtures';
import { buildRentAccount } from '../rent/rentFixtures';
import { buildExpensePage, buildList, buildMemberList, buildPlan, buildSpace } from './builders';
import { sita } from './members';
import { PENDING_REPLY } from './startApiStub';

const EMPTY_LIST = buildList([]);

/** Keeps a space's screen loading, so that the current route is 'Space' and not one of its tabs. */
export const PENDING_SPACE_ROUTES = { 'GET /spaces/:spaceId': PENDING_REPLY };

/** Returns the routes that a test need not list: an account and a space without any records. */
export function createDefaultRoutes(profile) {
  return {
    'GET /profile': profile,
    'GET /home': buildHome(),
    'GET /dashboard': buildDashboard(),
    'GET /notifications': EMPTY_LIST,
    'GET /notifications/unread-count': { unreadCount: 0 },
    'GET /operator': { name: 'Example Homes', email: 'operator@example.com' },
    'GET /own-bank-details': EMPTY_LIST,
    'GET /spaces': EMPTY_LIST,
    'GET /spaces/:spaceId': ({ params }) => buildSpace({ id: params.spaceId, member: sita }),
    'GET /spaces/:spaceId/activity': EMPTY_LIST,
    'GET /spaces/:spaceId/announcements': EMPTY_LIST,
    'GET /spaces/:spaceId/balances': EMPTY_LIST,
    'GET /spaces/:spaceId/bills': EMPTY_LIST,
    'GET /spaces/:spaceId/deposits': EMPTY_LIST,
    'GET /spaces/:spaceId/expense-suggestions': {
      recentExpenses: [],
      titleCategories: [],
      exchangeRates: [],
      defaultSplit: null,
    },
    'GET /spaces/:spaceId/expenses': buildExpensePage([]),
    'GET /spaces/:spaceId/imports': { items: [] },
    'GET /spaces/:spaceId/invites': EMPTY_LIST,
    'GET /spaces/:spaceId/maintenance-requests': EMPTY_LIST,
    'GET /spaces/:spaceId/members': ({ params }) => buildMemberList(params.spaceId, [sita]),
    'GET /spaces/:spaceId/members/:memberId/rent-account': ({ params }) =>
      buildRentAccount({ id: params.memberId }),
    'GET /spaces/:spaceId/messages/changes': buildChanges([]),
    'GET /spaces/:spaceId/reminders': EMPTY_LIST,
    'GET /spaces/:spaceId/rent-charges': EMPTY_LIST,
    'GET /spaces/:spaceId/rent-costs': EMPTY_LIST,
    'GET /spaces/:spaceId/rent-grid': { periods: [], rows: [] },
    'GET /spaces/:spaceId/settlements': EMPTY_LIST,
    'GET /spaces/:spaceId/tenancies': EMPTY_LIST,
    'GET /spaces/:spaceId/usual-split': { participants: [] },
    'POST /spaces/:spaceId/settlement-plan': buildPlan(),
  };
}
