import { useTranslation } from 'react-i18next';
import type { RequestError } from '../api/RequestError';
import { useIsOnline } from '../state/connection';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './feedback/Notice';
import { Stack } from './layout/Layout';
import { Text } from './Text';

type PrimaryActionProps = Omit<ButtonProps, 'isDisabled'> & {
  /** Disables the button and says why. */
  disabledReason?: string;
  error?: RequestError;
  isAvailableOffline?: boolean;
};

/** A screen's or sheet's one main button, for its `footer`. The label names the outcome. */
export function PrimaryAction({
  disabledReason,
  error,
  isAvailableOffline,
  ...button
}: PrimaryActionProps) {
  const { t } = useTranslation();
  const reason =
    useIsOnline() || isAvailableOffline ? disabledReason : t('connection.actionDisabled');
  return (
    <Stack gap={8}>
      <ErrorNotice error={error} />
      {reason ? (
        <Text variant="caption" color="textMuted" isCentered>
          {reason}
        </Text>
      ) : null}
      <Button variant="primary" {...button} isDisabled={Boolean(reason)} />
    </Stack>
  );
}
