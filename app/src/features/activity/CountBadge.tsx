import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="onPrimary" isCentered>
        {count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
