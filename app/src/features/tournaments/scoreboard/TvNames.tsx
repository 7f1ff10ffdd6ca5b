import { useState } from 'react';
import { type Role, StyleSheet, type TextStyle, View } from 'react-native';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme';
import { TV_SIZE, tvText } from './tvStyles';

type TvNamesProps = { names: string; color?: ColorName; role?: Role; textStyle?: TextStyle };

/** Text that scales down to its width, since a limit on letters does not bound their widths. */
export function TvNames({ names, color, role, textStyle = tvText.body }: TvNamesProps) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [textWidth, setTextWidth] = useState(0);
  const scale = textWidth > availableWidth ? availableWidth / textWidth : 1;
  return (
    <View
      role={role}
      style={styles.cell}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <View style={styles.line}>
        <Text
          color={color}
          style={[textStyle, { transformOrigin: 'left', transform: [{ scale }] }]}
          onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
        >
          {names}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, overflow: 'hidden' },
  line: { width: TV_SIZE.width, flexDirection: 'row' },
});
