import { NightCaption } from './NightCaption';
import { Text } from './Text';
import { type ColorName, createStyles, RADIUS } from './theme';
import { Touchable } from './Touchable';

type TileProps = {
  title: string;
  /** The time that `title` shows, so that its night is named. */
  timestamp?: string;
  caption?: string;
  onPress: () => unknown;
  /** Makes the tile one choice of a radio group, instead of a button. */
  isSelected?: boolean;
  isDisabled?: boolean;
};

/** A two-line choice, such as a time or a duration with its price. Tiles share a row equally. */
export function Tile({ title, timestamp, caption, onPress, isSelected, isDisabled }: TileProps) {
  const styles = useStyles();
  const isRadio = isSelected !== undefined;
  let color: ColorName = isRadio ? 'text' : 'primary';
  if (isSelected) color = 'onPrimary';
  if (isDisabled) color = 'textMuted';
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        isRadio && styles.radio,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Text variant="bodyStrong" color={color} isCentered>
        {title}
      </Text>
      {timestamp ? <NightCaption timestamp={timestamp} color={color} /> : null}
      {caption ? (
        <Text variant="caption" color={color} isCentered>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.primarySubtle,
    backgroundColor: colors.primarySubtle,
  },
  radio: { minHeight: 56, borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
}));
