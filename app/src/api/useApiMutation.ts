import { DRY_RUN } from '@padel/core/contract/route.ts';
import type { RouteInput, RouteKey, RouteResponse } from '@padel/core/contract/types.ts';
import { useEffect, useRef, useState } from 'react';
import { createRandomId } from '../platform/randomId';
import { showToast } from '../state/overlays';
import { requestPhoneVerification } from '../state/phoneVerification';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { type AnyRouteInput, callApi } from './client';
import { type Consent, sendWithConsent } from './effects';
import { ignoreWriteMessages } from './liveSocket';
import { sendUntilAnswered } from './pendingWrites';
import { type RequestError, toRequestError, translateError } from './RequestError';
import { refreshQueries } from './useApiQuery';

export type MutationOptions<Key extends RouteKey> = Readonly<{
  /** Runs before the mounted queries refetch. */
  onSuccess?: (response: RouteResponse<Key>) => unknown;
  onError?: (error: RequestError) => void;
  /** The caller renders `error` while it is mounted. Otherwise a failure appears as a toast. */
  isErrorInline?: boolean;
}>;

/** Calls `sendWrite`, and again if it needed a phone number that the user then verifies. */
async function sendWithVerifiedPhone<Response>(
  sendWrite: () => Promise<Response>,
): Promise<Response> {
  try {
    return await sendWrite();
  } catch (cause) {
    if (toRequestError(cause).code === 'phone_required' && (await requestPhoneVerification()))
      return sendWrite();
    throw cause;
  }
}

/**
 * Sends a write, then refetches the mounted queries. It stays pending until the server answers or the
 * caller unmounts. A second `sendRequest` during the first is ignored.
 */
export function useApiMutation<Key extends RouteKey>(
  routeKey: Key,
  { onSuccess, onError, isErrorInline }: MutationOptions<Key> = {},
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<RequestError>();
  const [uploadFraction, setUploadFraction] = useState(0);
  const isSendingRef = useRef(false);
  // Kept while the outcome is unknown, so that retrying the same input takes effect once.
  const attemptRef = useRef<{ inputJson: string; idempotencyKey: string }>(undefined);
  const unmountRef = useRef(new AbortController());
  useEffect(() => {
    const controller = new AbortController();
    unmountRef.current = controller;
    return () => controller.abort();
  }, []);

  function getIdempotencyKey({ file, ...input }: AnyRouteInput): string {
    const inputJson = JSON.stringify([input, file?.length]);
    if (attemptRef.current?.inputJson !== inputJson)
      attemptRef.current = { inputJson, idempotencyKey: createRandomId() };
    return attemptRef.current.idempotencyKey;
  }

  function sendWrite(input: RouteInput<Key>, confirmedEffects: string) {
    const idempotencyKey = getIdempotencyKey(input as AnyRouteInput);
    const options = {
      idempotencyKey,
      confirmedEffects,
      onUploadProgress: setUploadFraction,
      onWriteId: ignoreWriteMessages,
    };
    const sendOnce = () => callApi(routeKey, input, options);
    // A dry run, a request without a session and a file are resent only once.
    const shouldResend =
      confirmedEffects !== DRY_RUN && store.get(sessionAtom) && !(input as AnyRouteInput).file;
    return sendWithVerifiedPhone(() =>
      shouldResend
        ? sendUntilAnswered(sendOnce, unmountRef.current.signal)
        : sendOnce().catch((cause: unknown) =>
            toRequestError(cause).code === 'network_error' ? sendOnce() : Promise.reject(cause),
          ),
    );
  }

  function reportFailure(failure: RequestError): void {
    setError(failure);
    onError?.(failure);
    if (!isErrorInline || unmountRef.current.signal.aborted) showToast(translateError(failure));
    if (failure.isTransient) return;
    attemptRef.current = undefined;
    // A refusal often means that the screen's data is outdated.
    void refreshQueries();
  }

  /** Resolves to whether the write succeeded, and never rejects. */
  async function sendRequest(input: RouteInput<Key>, consent?: Consent): Promise<boolean> {
    if (isSendingRef.current) return false;
    isSendingRef.current = true;
    setIsPending(true);
    setError(undefined);
    setUploadFraction(0);
    try {
      const result = await sendWithConsent(
        (digest) => sendWrite(input, digest),
        unmountRef.current.signal,
        consent,
      );
      if (!result) return false;
      await onSuccess?.(result.response);
      attemptRef.current = undefined;
      await refreshQueries();
      return true;
    } catch (cause) {
      reportFailure(toRequestError(cause));
      return false;
    } finally {
      isSendingRef.current = false;
      setIsPending(false);
    }
  }

  return { sendRequest, isPending, error, uploadFraction, setError };
}
