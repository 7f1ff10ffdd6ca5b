import type { RouteBodyInput, RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { buildEditBody, isSameJson } from '@padel/core/domain/edits.ts';
import { useRef, useState } from 'react';
import { useScrollToError } from '../state/formErrors';
import { i18n } from '../state/language';
import { showToast } from '../state/overlays';
import type { Consent } from './effects';
import type { MutationOptions } from './useApiMutation';
import { useFormBinding } from './useForm';

type FieldEdit = Readonly<{ name: string; value: unknown; seenValue: unknown }>;

type EditFormOptions<Key extends RouteKey, Values> = MutationOptions<Key> & {
  /** Needed if the values are not the body's fields. */
  toBody?: (values: Values) => Partial<RouteBodyInput<Key>>;
  /** Replaces `toBody` and `buildEditBody`, for a body that is not a set of optional fields. */
  toEditBody?: (seenValues: Values, values: Values) => Partial<RouteBodyInput<Key>>;
  /** The edits with which the form opens, such as the target of a drag. */
  initialChange?: Partial<Values>;
};

/** Its `body` holds any fields that are not edits, such as an expected price. */
type EditInput<Key extends RouteKey> = Omit<RouteInput<Key>, 'body'> & {
  body?: Partial<RouteBodyInput<Key>>;
};

/** Removes `savedEdits` from `edits`. A later edit of the same field replaces its new saved value. */
function rebaseEdits(
  edits: readonly FieldEdit[],
  savedEdits: readonly FieldEdit[],
  getSavedValue: (name: string) => unknown,
): FieldEdit[] {
  return edits
    .filter((edit) => !savedEdits.includes(edit))
    .map((edit) =>
      savedEdits.some(({ name }) => name === edit.name)
        ? { ...edit, seenValue: getSavedValue(edit.name) }
        : edit,
    );
}

/**
 * A form over `savedValues`, which must come from a mounted query. A field follows its saved value
 * until the user edits it. A save sends only the edited fields, each with the value that it replaces.
 * If the server refuses one as changed, the field shows the current value, and `restoreEdits` is set.
 * An edit during the request skips `onSuccess`, so that the form stays open with that edit.
 */
export function useEditForm<Key extends RouteKey, Values extends object>(
  routeKey: Key,
  savedValues: Values,
  {
    toBody,
    toEditBody,
    initialChange = {},
    onSuccess,
    onError,
    ...options
  }: EditFormOptions<Key, Values> = {},
) {
  const getSavedValue = (name: string) => savedValues[name as keyof Values];
  const [initialEdits] = useState<readonly FieldEdit[]>(() =>
    Object.entries(initialChange).map(([name, value]) => ({
      name,
      value,
      seenValue: getSavedValue(name),
    })),
  );
  const [edits, setEdits] = useState(initialEdits);
  const [wasRefused, setWasRefused] = useState(false);
  const hasUnsentEditRef = useRef(false);
  const [savedEdits, setSavedEdits] = useState<readonly FieldEdit[]>();
  // Only this render has the refetched `savedValues`, which the unsent edits now replace.
  if (savedEdits) {
    setSavedEdits(undefined);
    setWasRefused(false);
    setEdits(rebaseEdits(edits, savedEdits, getSavedValue));
  }
  const isConflicting = ({ name, value, seenValue }: FieldEdit) =>
    wasRefused && ![seenValue, value].some((known) => isSameJson(known, getSavedValue(name)));
  const conflictingEdits = edits.filter(isConflicting);
  useScrollToError(conflictingEdits.length > 0);
  const activeEdits = edits.filter((edit) => !isConflicting(edit));
  const collectValues = (source: readonly FieldEdit[], key: 'value' | 'seenValue') =>
    Object.fromEntries(source.map((edit) => [edit.name, edit[key]])) as Partial<Values>;
  const values = { ...savedValues, ...collectValues(activeEdits, 'value') };
  const seenValues = { ...savedValues, ...collectValues(activeEdits, 'seenValue') };

  function applyChange(change: Partial<Values>) {
    hasUnsentEditRef.current = true;
    setEdits((currentEdits) => [
      ...currentEdits.filter(({ name }) => !(name in change)),
      ...Object.entries(change).map(([name, value]) => ({
        name,
        value,
        seenValue: seenValues[name as keyof Values],
      })),
    ]);
  }
  const { submitForm, bindField, ...form } = useFormBinding(routeKey, values, applyChange, {
    ...options,
    onSuccess: (response) =>
      hasUnsentEditRef.current ? showToast(i18n.t('editConflict.unsent')) : onSuccess?.(response),
    onError: (error) => {
      if (error.code === 'value_changed') setWasRefused(true);
      onError?.(error);
    },
  });

  async function saveChanges(input: EditInput<Key>, consent?: Consent): Promise<boolean> {
    if (form.isPending) return false;
    hasUnsentEditRef.current = false;
    const body = {
      ...(toEditBody?.(seenValues, values) ??
        buildEditBody<object>(toBody?.(seenValues) ?? seenValues, toBody?.(values) ?? values)),
      ...input.body,
    };
    const isSaved = await submitForm({ ...input, body } as unknown as RouteInput<Key>, consent);
    if (isSaved) setSavedEdits(edits);
    return isSaved;
  }

  return {
    ...form,
    saveChanges,
    isDirty:
      edits !== initialEdits &&
      edits.some(({ name, value }) => !isSameJson(value, getSavedValue(name))),
    restoreEdits:
      conflictingEdits.length > 0
        ? () => form.updateValues(collectValues(conflictingEdits, 'value'))
        : undefined,
    bindField: <Name extends keyof Values & string>(name: Name) => ({
      ...bindField(name),
      ...(conflictingEdits.some((edit) => edit.name === name) && {
        error: i18n.t('editConflict.field') as string | undefined,
      }),
    }),
  };
}
