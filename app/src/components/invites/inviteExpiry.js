export function isInviteExpired({ expiresAt }) {
  return new Date(expiresAt) <= new Date();
}
