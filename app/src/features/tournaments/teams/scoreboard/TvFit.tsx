import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../../ui/layout/Layout';

const MAX_SCALE = 1.75;

/** Lays out `children` at `width`, and scales them to fill the available space. */
export function TvFit({ width, children }: { width: number; children: ReactNode }) {
  const [space, setSpace] = useState({ width, height: Infinity });
  const [height, setHeight] = useState(0);
  const scale = Math.min(space.width / width, space.height / Math.max(1, height), MAX_SCALE);
  return (
    <View style={styles.space} onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}>
      <Stack
        style={[styles.content, { width, transform: [{ scale }] }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center' },
  content: { position: 'absolute', transformOrigin: 'top' },
});
