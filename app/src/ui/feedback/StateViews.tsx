import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type RequestError, translateError } from '../../api/RequestError';
import { Button } from '../Button';
import { Icon, type IconComponent } from '../Icon';
import { Stack } from '../layout/Layout';
import { Text } from '../Text';
import { RADIUS, useColors } from '../theme';

/** `children` is the next step, usually one button. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: IconComponent;
  title: string;
  message?: string;
  children?: ReactNode;
}) {
  const colors = useColors();
  return (
    <Stack align="center" padding={24}>
      <Stack
        padding={16}
        style={{ borderRadius: RADIUS.round, backgroundColor: colors.primarySubtle }}
      >
        <Icon icon={icon} color="primary" size={28} />
      </Stack>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: RequestError; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOffline = error.code === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'common.unavailableOffline' : 'common.loadFailed')}
      message={translateError(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
