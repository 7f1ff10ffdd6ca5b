import type { Refusal } from '@padel/core/domain/refusals.ts';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../api/RequestError';
import { useHasUnansweredWrite, useIsOnline } from '../state/connection';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './feedback/Notice';
import { Stack } from './layout/Layout';
import { Text } from './Text';

type PrimaryActionProps = Omit<ButtonProps, 'isDisabled'> & {
  /** Disables the button. A `LimitNotice` says why, so an `error` with the same code is not repeated. */
  refusal?: Refusal | null;
  /** Disables the button and says why. */
  disabledReason?: string;
  error?: RequestError;
  /** The `restoreEdits` of a `useEditForm`. */
  onRestoreEdits?: () => void;
  isAvailableOffline?: boolean;
};

/** A screen's or sheet's one main button, for its `footer`. The label names the outcome. */
export function PrimaryAction({
  disabledReason,
  refusal,
  error,
  onRestoreEdits,
  isAvailableOffline,
  ...button
}: PrimaryActionProps) {
  const { t } = useTranslation();
  const reason =
    useIsOnline() || isAvailableOffline ? disabledReason : t('connection.actionDisabled');
  const isChecking = useHasUnansweredWrite() && button.isPending;
  const caption = isChecking ? t('connection.checkingHint') : reason;
  return (
    <Stack gap={8}>
      <ErrorNotice error={error?.code === refusal?.code ? undefined : error} />
      {onRestoreEdits && <Button label={t('editConflict.restore')} onPress={onRestoreEdits} />}
      {caption ? (
        <Text variant="caption" color="textMuted" isCentered>
          {caption}
        </Text>
      ) : null}
      <Button
        variant="primary"
        {...button}
        isDisabled={!isChecking && Boolean(reason ?? refusal)}
      />
    </Stack>
  );
}
