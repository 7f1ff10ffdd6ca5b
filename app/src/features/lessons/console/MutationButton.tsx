import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { useApiMutation } from '../../../api/useApiMutation';
import { useIsOnline } from '../../../state/connection';
import { Button, type ButtonProps } from '../../../ui/Button';

type MutationButtonProps<Key extends RouteKey> = Pick<ButtonProps, 'label' | 'variant' | 'icon'> & {
  routeKey: Key;
  input: RouteInput<Key>;
  /** The dialog that precedes the write. Its button repeats `label`. */
  confirmation?: { title: string; message: string; isDestructive?: boolean };
};

export function MutationButton<Key extends RouteKey>({
  routeKey,
  input,
  confirmation,
  ...button
}: MutationButtonProps<Key>) {
  const isOnline = useIsOnline();
  const { sendRequest, isPending } = useApiMutation(routeKey);
  const handlePress = () =>
    sendRequest(input, confirmation && { ...confirmation, confirmLabel: button.label });
  return <Button {...button} isDisabled={!isOnline} isPending={isPending} onPress={handlePress} />;
}
