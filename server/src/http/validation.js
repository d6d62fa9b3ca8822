import { idSchema } from '@hanjip/domain/schemas/commonSchemas';
import { ApiError } from './ApiError.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

function toErrorDetail(issue) {
  const { code = issue.code, ...params } = issue.params ?? {};
  return { path: issue.path.join('.'), code, message: issue.message, params };
}

/** Returns `input` as parsed by the zod `schema`, or throws validation_failed. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(toErrorDetail);
    throw new ApiError('validation_failed', { issues });
  }
  return result.data;
}

/** Returns the UUID in a path parameter. Anything else names no resource, and throws a 404. */
export function parseId(pathParameter, errorCode = 'not_found') {
  const result = idSchema.safeParse(pathParameter);
  if (!result.success) throw new ApiError(errorCode);
  return result.data;
}
