import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { useEffectPreview } from './effects';
import { type MutationOptions, useApiMutation } from './useApiMutation';

/** A write whose sheet lists its `effects`. `isPending` and `error` also cover the dry run. */
export function usePreviewedMutation<Key extends RouteKey>(
  routeKey: Key,
  input: RouteInput<Key>,
  options: Pick<MutationOptions<Key>, 'onSuccess'>,
) {
  const { preview, error } = useEffectPreview(routeKey, input);
  const mutation = useApiMutation(routeKey, { ...options, isErrorInline: true });
  return {
    effects: preview?.effects,
    isPending: mutation.isPending || !(preview ?? error),
    error: mutation.error ?? error,
    sendRequest: () => mutation.sendRequest(input, preview),
  };
}
