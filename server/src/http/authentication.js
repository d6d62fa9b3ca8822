import { idSchema } from '@hanjip/domain/schemas/commonSchemas';
import { authenticateToken } from '../features/auth/authService.js';
import { ApiError } from './ApiError.js';

/**
 * Returns the middleware that sets `request.session`, `request.profile` (null if none yet) and, for
 * a member of the space in the path, `request.membership` (`{ space, member }`).
 */
export function createAuthentication(context) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const spaceId = idSchema.safeParse(request.params.spaceId).data;
    const account = token && (await authenticateToken(context, token, spaceId));
    if (!account) throw new ApiError('unauthenticated');
    request.session = account.session;
    request.profile = account.profile;
    request.membership = account.membership;
    next();
  };
}

export function requireProfile(request, response, next) {
  if (!request.profile) throw new ApiError('profile_required');
  next();
}
