import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function IndoorToggle({
  value,
  onChange,
}: {
  value: boolean;
  onChange: (value: boolean) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const color = value ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={t('courts.indoor')}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.toggle, value && styles.checked]}
    >
      <Icon icon={Warehouse} color={color} size={isCompact ? 22 : 18} />
      {!isCompact && (
        <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.2}>
          {t('courts.indoor')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  toggle: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
