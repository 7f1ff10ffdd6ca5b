import { View } from 'react-native';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './Chip';

/**
 * `isNarrow` puts each word of a label on a line of its own, for the end of a filter row. `isWrapping`
 * moves the segments that do not fit to a second line.
 */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isNarrow,
  isWrapping,
}: ChoiceProps<Value> & { isNarrow?: boolean; isWrapping?: boolean }) {
  const styles = useStyles();
  const variant = isNarrow ? 'caption' : 'body';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapping && styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant={isSelected ? `${variant}Strong` : variant} isCentered>
              {isNarrow ? option.label.replaceAll(/\s/g, '\n') : option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.border },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
