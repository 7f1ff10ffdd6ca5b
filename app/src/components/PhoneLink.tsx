import { formatPhone } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openExternalUrl } from '../platform/links';
import { Row } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PhoneLink({ phone }: { phone: string }) {
  return (
    <Touchable role="link" onPress={() => openExternalUrl(`tel:${phone}`)} style={styles.link}>
      <Text variant="bodyStrong" color="primary" selectable>
        {formatPhone(phone)}
      </Text>
    </Touchable>
  );
}

export function PhoneRow({ phone }: { phone: string | null }) {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <Row justify="space-between" isWrapping>
      <Text color="textMuted">{t('calendar.phone')}</Text>
      <PhoneLink phone={phone} />
    </Row>
  );
}

// The touch target is taller than the line of text that it takes in the layout.
const styles = StyleSheet.create({ link: { paddingVertical: 12, marginVertical: -12 } });
