import { StyleSheet, View } from 'react-native';
import { Avatar, type Person } from '../../../ui/Avatar';
import { Row } from '../../../ui/layout/Layout';
import { useColors } from '../../../ui/theme';

export const AVATAR_ROW_HEIGHT = 24;

const AVATAR_SIZE = 22;

/** Decorative: the entry's panel names them. */
export function EntryAvatars({ people }: { people: readonly Person[] }) {
  const { surface: borderColor } = useColors();
  return (
    <Row aria-hidden gap={0} align="flex-end" style={{ height: AVATAR_ROW_HEIGHT }}>
      {people.map((person, index) => (
        <View key={index} style={styles.slot}>
          <Avatar
            user={person}
            size={AVATAR_SIZE}
            initialCount={1}
            style={{ borderWidth: 1, borderColor }}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ slot: { width: AVATAR_SIZE - 4, flexShrink: 1 } });
