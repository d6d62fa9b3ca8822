import { authenticateToken } from '../features/auth/authService.js';
import { ApiError } from './ApiError.js';

/** Returns the middleware that sets `request.session` and `request.profile` (null if none yet). */
export function createAuthentication(context) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const account = token && (await authenticateToken(context, token));
    if (!account) throw new ApiError('unauthenticated');
    request.session = account.session;
    request.profile = account.profile;
    next();
  };
}

export function requireProfile(request, response, next) {
  if (!request.profile) throw new ApiError('profile_required');
  next();
}
