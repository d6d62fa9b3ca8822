import { APP_VERSION_HEADER } from '@hanjip/domain/apiHeaders';
import semver from 'semver';
import { ApiError } from './ApiError.js';

/**
 * Returns the middleware that refuses an app older than `minAppVersion`. A request without a readable
 * version is served: version 1.0.0 sends none, and would mark its queued expenses as refused.
 */
export function createAppVersionCheck({ minAppVersion, appLinks }) {
  const { appStoreUrl, playStoreUrl } = appLinks;
  return (request, response, next) => {
    const appVersion = semver.coerce(request.get(APP_VERSION_HEADER));
    if (minAppVersion && appVersion && semver.lt(appVersion, minAppVersion)) {
      throw new ApiError('update_required', { minAppVersion, appStoreUrl, playStoreUrl });
    }
    next();
  };
}
