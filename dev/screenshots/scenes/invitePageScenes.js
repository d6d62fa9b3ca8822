const UNKNOWN_CODE = 'K7M4QX9P';

/** Returns a scene of the server's invite page, which replaces the app in the browser. */
function createInvitePageScene(name, getInviteCode) {
  return {
    name,
    show: ({ page, apiUrl, demo }) => page.goto(`${apiUrl}/join/${getInviteCode(demo.spaces)}`),
  };
}

export const invitePageScenes = [
  createInvitePageScene('invite-page', ({ mapo }) => mapo.generalInvite.inviteCode),
  createInvitePageScene('invite-page-group', ({ busan }) => busan.guestInvite.inviteCode),
  createInvitePageScene('invite-page-expired', ({ sinchon }) => sinchon.inviteCode),
  createInvitePageScene('invite-page-unknown', () => UNKNOWN_CODE),
];
