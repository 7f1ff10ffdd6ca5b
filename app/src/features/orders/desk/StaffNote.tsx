import StickyNote from 'lucide-react-native/icons/sticky-note';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';

export function StaffNote({ note }: { note: string | undefined }) {
  if (!note) return null;
  return (
    <Row align="flex-start">
      <Icon icon={StickyNote} color="textMuted" />
      <Text isFlexible>{note}</Text>
    </Row>
  );
}
