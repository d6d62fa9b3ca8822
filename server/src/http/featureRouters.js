import { createAnnouncementRouter } from '../features/announcements/announcementRoutes.js';
import { createChatRouter } from '../features/chat/chatRoutes.js';
import { createInviteRouter } from '../features/invites/inviteRoutes.js';
import { createMaintenanceRouter } from '../features/maintenance/maintenanceRoutes.js';
import { createMemberRouter } from '../features/members/memberRoutes.js';
import { createNotificationRouter } from '../features/notifications/notificationRoutes.js';
import { createSpaceRouter } from '../features/spaces/spaceRoutes.js';

/**
 * The routers that need a session and a profile. Each declares full paths below /api, and finds
 * `request.membership` set on every path below /spaces/:spaceId.
 */
export const FEATURE_ROUTERS = [
  createSpaceRouter,
  createMemberRouter,
  createInviteRouter,
  createNotificationRouter,
  createAnnouncementRouter,
  createChatRouter,
  createMaintenanceRouter,
];
