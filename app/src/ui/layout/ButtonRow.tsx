import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';

/** Wraps its buttons over as many lines as their labels need, and stretches them to fill each line. */
export function ButtonRow({ padding, children }: { padding?: 8; children: ReactNode }) {
  return (
    <Row padding={padding} isWrapping>
      {Children.map(children, (button) =>
        button ? <View style={styles.button}>{button}</View> : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
