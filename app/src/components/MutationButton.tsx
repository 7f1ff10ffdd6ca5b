import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { useApiMutation } from '../api/useApiMutation';
import { useIsOnline } from '../state/connection';
import type { Confirmation } from '../state/overlays';
import { Button, type ButtonProps } from '../ui/Button';

type MutationButtonProps<Key extends RouteKey> = Pick<ButtonProps, 'label' | 'variant' | 'icon'> & {
  routeKey: Key;
  input: RouteInput<Key>;
  /** The dialog that precedes the write. Its button repeats `label`. */
  confirmation?: Omit<Confirmation, 'confirmLabel'>;
  onSuccess?: () => void;
};

/** A button that sends one write. It is disabled while offline, and a failure appears as a toast. */
export function MutationButton<Key extends RouteKey>({
  routeKey,
  input,
  confirmation,
  onSuccess,
  ...button
}: MutationButtonProps<Key>) {
  const isOnline = useIsOnline();
  const { sendRequest, isPending } = useApiMutation(routeKey, { onSuccess });
  const handlePress = () =>
    sendRequest(input, confirmation && { ...confirmation, confirmLabel: button.label });
  return <Button {...button} isDisabled={!isOnline} isPending={isPending} onPress={handlePress} />;
}
