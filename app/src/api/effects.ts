import type { EffectPreview } from '@padel/core/contract/effects.ts';
import { DRY_RUN, NO_EFFECTS } from '@padel/core/contract/route.ts';
import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { isOverlapWarning } from '@padel/core/domain/overlaps.ts';
import { useId } from 'react';
import useSWR from 'swr';
import { i18n } from '../state/language';
import { confirmAction, type Confirmation } from '../state/overlays';
import { callApi } from './client';
import { waitForPendingWrites } from './pendingWrites';
import { RequestError, toRequestError } from './RequestError';

/**
 * How the user agrees to a write: in a dialog with these texts, or on a screen that shows this
 * preview. Without either, a dialog opens only if the write has effects.
 */
export type Consent = Confirmation | EffectPreview;

/** Returns the preview that `cause` carries, and rethrows any other error. */
function extractPreview(cause: unknown): EffectPreview {
  const { code, details } = toRequestError(cause);
  if (code !== 'effects_unconfirmed') throw cause;
  return details as EffectPreview;
}

function createDefaultDialog(effects: EffectPreview['effects']): Confirmation {
  const isOverlap = effects.length > 0 && effects.every(isOverlapWarning);
  return {
    title: i18n.t(isOverlap ? 'effectList.overlapTitle' : 'effectList.title'),
    confirmLabel: i18n.t('effectList.confirm'),
  };
}

/**
 * Repeats `sendWrite` until the user has seen its effects. Resolves to `undefined` if they decline, or
 * if `signal` aborts during the dry run, whose dialog would then open over another screen.
 */
export async function sendWithConsent<Response>(
  sendWrite: (confirmedEffects: string) => Promise<Response>,
  signal: AbortSignal,
  consent: Consent = { effects: [], digest: NO_EFFECTS },
): Promise<{ response: Response } | undefined> {
  const isPreview = 'digest' in consent;
  let confirmedEffects = isPreview ? consent.digest : DRY_RUN;
  for (;;) {
    try {
      return { response: await sendWrite(confirmedEffects) };
    } catch (cause) {
      if (signal.aborted && confirmedEffects === DRY_RUN) return undefined;
      const { effects, digest } = extractPreview(cause);
      const dialog = isPreview ? createDefaultDialog(effects) : consent;
      if (!(await confirmAction({ ...dialog, effects }))) return undefined;
      confirmedEffects = digest;
    }
  }
}

/** Runs a write as a dry run, for a sheet that lists its effects. A null `input` disables it. */
export function useEffectPreview<Key extends RouteKey>(
  routeKey: Key,
  input: RouteInput<Key> | null,
) {
  // The id keeps a reopened sheet from showing an earlier preview.
  const instanceId = useId();
  const { data: preview, error } = useSWR<EffectPreview, RequestError>(
    input && [routeKey, input, instanceId],
    () =>
      callApi(routeKey, input as RouteInput<Key>, { confirmedEffects: DRY_RUN })
        .finally(waitForPendingWrites)
        .then(() => {
          throw new RequestError('internal_error');
        }, extractPreview),
    { revalidateOnFocus: false, shouldRetryOnError: ({ isTransient }) => isTransient },
  );
  return { preview: error ? undefined : preview, error };
}
