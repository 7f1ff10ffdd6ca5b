import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

type PointsGridProps = { max: number; value: number | null; onChange: (points: number) => void };

export function PointsGrid({ max, value, onChange }: PointsGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('tournaments.standings.points')} style={styles.grid}>
      {Array.from({ length: max + 1 }, (_, points) => (
        <View key={points} style={styles.cell}>
          <Touchable
            role="radio"
            aria-checked={points === value}
            onPress={() => onChange(points)}
            style={[styles.key, points === value && styles.selected]}
          >
            <Text variant="heading" color={points === value ? 'onPrimary' : 'text'} isCentered>
              {points}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '16.66%', padding: 2 },
  key: {
    minHeight: MIN_TOUCH_SIZE + 4,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
