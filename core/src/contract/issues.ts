import type { type } from 'arktype';
import type { FieldIssue } from './types.ts';

const MAX_ISSUE_COUNT = 20;

/** Converts validation errors for a problem document or a form. `field` is a dotted path. */
export function toFieldIssues(errors: type.errors): FieldIssue[] {
  return errors.issues.slice(0, MAX_ISSUE_COUNT).map((issue) => ({
    field: issue.path.map(String).join('.'),
    code: issue.code,
    message: issue.message,
    ...('rule' in issue && typeof issue.rule === 'number' && { limit: issue.rule }),
  }));
}
