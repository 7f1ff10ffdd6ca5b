import type { FieldIssue, RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { isSameJson } from '@padel/core/domain/edits.ts';
import { useEffect, useState } from 'react';
import { useScrollToError } from '../state/formErrors';
import { i18n } from '../state/language';
import type { AnyRouteInput } from './client';
import type { Consent } from './effects';
import { RequestError, translateError } from './RequestError';
import { type MutationOptions, useApiMutation } from './useApiMutation';
import type * as Validator from './validateBody';

// The schemas are large, so they load after a form mounts. Until then only the server validates.
let validator: typeof Validator | undefined;

async function loadValidator(routeKey: RouteKey): Promise<void> {
  validator ??= await import('./validateBody').catch(() => undefined);
  await validator?.loadRouteSchema(routeKey);
}

function translateIssue({ code, limit }: FieldIssue): string {
  if (code === 'required' || (code === 'minLength' && limit === 1))
    return i18n.t('validation.required');
  return code === 'maxLength'
    ? i18n.t('validation.tooLong', { limit })
    : i18n.t('validation.invalid');
}

function translateFieldError(error: RequestError | undefined, name: string): string | undefined {
  const issue = error?.details.issues?.find(({ field }) => field.split('.')[0] === name);
  if (issue) return translateIssue(issue);
  return error?.details.field === name ? translateError(error) : undefined;
}

/**
 * Connects `values` to field components and to `routeKey`, whose body schema is the only declaration
 * of the form's rules. A value that is named like a body field receives that field's errors.
 */
export function useFormBinding<Key extends RouteKey, Values extends object>(
  routeKey: Key,
  values: Values,
  onChange: (change: Partial<Values>) => void,
  options?: MutationOptions<Key>,
) {
  const { sendRequest, isPending, error, setError } = useApiMutation(routeKey, {
    ...options,
    isErrorInline: true,
  });
  useEffect(() => void loadValidator(routeKey), [routeKey]);
  useScrollToError(error);

  function updateValues(change: Partial<Values>) {
    onChange(change);
    setError(undefined);
  }

  async function submitForm(input: RouteInput<Key>, consent?: Consent): Promise<boolean> {
    const issues = validator?.findBodyIssues(routeKey, (input as AnyRouteInput).body);
    if (!issues) return sendRequest(input, consent);
    setError(new RequestError('validation_failed', { issues }));
    return false;
  }

  const isFieldError = error?.details.field !== undefined && error.details.field in values;
  return {
    values,
    updateValues,
    submitForm,
    isPending,
    /** The error to show beside the submit button. */
    error: isFieldError ? undefined : error,
    /** Returns the `value`, `onChange` and `error` props of a field component. */
    bindField: <Name extends keyof Values & string>(name: Name) => ({
      value: values[name],
      onChange: (value: Values[Name]) =>
        updateValues({ [name]: value } as Pick<Values, Name> & Partial<Values>),
      error: translateFieldError(error, name),
    }),
  };
}

/** A form that creates something. One that changes saved values is a `useEditForm`. */
export function useForm<Key extends RouteKey, Values extends object>(
  routeKey: Key,
  initialValues: Values,
  options?: MutationOptions<Key>,
) {
  const [values, setValues] = useState(initialValues);
  const applyChange = (change: Partial<Values>) =>
    setValues((currentValues) => ({ ...currentValues, ...change }));
  return {
    ...useFormBinding(routeKey, values, applyChange, options),
    isDirty: !isSameJson(values, initialValues),
  };
}
