import { formatPhone } from '@padel/core/i18n/format.ts';
import { StyleSheet } from 'react-native';
import { openExternalUrl } from '../platform/links';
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

// The touch target is taller than the line of text that it takes in the layout.
const styles = StyleSheet.create({ link: { paddingVertical: 12, marginVertical: -12 } });
