import type { ClassStudent } from '@padel/core/contract/classes.ts';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Row } from '../../../ui/layout/Layout';
import { useColors } from '../../../ui/theme';

export const AVATAR_ROW_HEIGHT = 24;

const AVATAR_SIZE = 22;

/** Decorative: the entry's text has the number of people. */
export function EntryAvatars({ people }: { people: readonly ClassStudent[] }) {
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
