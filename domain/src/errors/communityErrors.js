export const COMMUNITY_ERRORS = {
  announcement_not_found: {
    status: 404,
    message: 'The space has no announcement with this announcementId.',
  },
  maintenance_request_not_found: {
    status: 404,
    message: 'The member can read no maintenance request with this requestId.',
  },
  maintenance_status_unchanged: {
    status: 409,
    message: 'The maintenance request already has this status, and note is empty.',
  },
};
