import { joinDetails } from '@padel/core/i18n/format.ts';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../theme';
import { Touchable } from '../Touchable';

type FilterButtonProps<Change> = {
  /** The current selection. Without it the button is an icon. */
  label?: string;
  /** A second line of the selection. */
  caption?: string;
  isOutlined?: boolean;
  /** Marks the button, for an active filter that `label` and `caption` omit. */
  isMarked?: boolean;
  onChange: (change: Change) => void;
  /** Renders the sheet's fields. `applyChange` closes the sheet and calls `onChange`. */
  children: (applyChange: (change: Change) => void) => ReactNode;
};

/** The one button that opens all the filters of a list. */
export function FilterButton<Change>({
  label,
  caption,
  isOutlined,
  isMarked,
  onChange,
  children,
}: FilterButtonProps<Change>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const [isOpen, setIsOpen] = useState(false);
  const color = isOutlined ? 'text' : 'primary';

  function applyChange(change: Change) {
    setIsOpen(false);
    onChange(change);
  }
  return (
    <>
      <Touchable
        aria-label={joinDetails(t('common.filters'), label, caption)}
        onPress={() => setIsOpen(true)}
        style={[styles.button, isOutlined && styles.outlined]}
      >
        {!(isCompact && caption) && <Icon icon={SlidersHorizontal} color={color} size={18} />}
        {label ? (
          <View style={styles.selection}>
            <Text variant="captionStrong" color={color}>
              {label}
            </Text>
            {caption ? (
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            ) : null}
          </View>
        ) : null}
        {isMarked && <View style={styles.marker} />}
      </Touchable>
      {isOpen && (
        <Sheet title={t('common.filters')} onClose={() => setIsOpen(false)}>
          {children(applyChange)}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  outlined: {
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selection: { flexShrink: 1 },
  marker: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
