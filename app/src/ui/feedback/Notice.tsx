import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { type RequestError, translateError } from '../../api/RequestError';
import { Icon, type IconComponent } from '../Icon';
import { Row, Stack } from '../layout/Layout';
import { Text } from '../Text';
import { RADIUS, type Tone, TONES, useColors } from '../theme';

type NoticeProps = {
  message?: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  children?: ReactNode;
};

export function Notice({ message, title, tone = 'primary', icon = Info, children }: NoticeProps) {
  const colors = useColors();
  const { color, background } = TONES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      padding={12}
      style={{ backgroundColor: colors[background], borderRadius: RADIUS.control }}
    >
      <Icon icon={icon} color={color} size={title ? 20 : 18} />
      <Stack gap={children ? 8 : 4} align="flex-start" isFlexible>
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Row>
  );
}

export function ErrorNotice({ error }: { error: RequestError | undefined }) {
  return error && <Notice tone="danger" icon={CircleAlert} message={translateError(error)} />;
}
