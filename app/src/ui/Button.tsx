import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useHasUnansweredWrite } from '../state/connection';
import { Icon, type IconComponent } from './Icon';
import { showPressShield } from './overlays/PressShield';
import { Text } from './Text';
import { type ColorName, createStyles, MIN_TOUCH_SIZE, RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  floating: 'onPrimary',
  destructive: 'onPrimary',
  secondary: 'text',
  secondaryDestructive: 'danger',
  subtle: 'primary',
  plain: 'primary',
} as const satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  isDisabled?: boolean;
  isPending?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isPending = false,
}: ButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isChecking = useHasUnansweredWrite() && isPending;
  // A screen or a dialog that waits for a response appears after the press's own shield has gone.
  useLayoutEffect(showPressShield, []);
  const isFilled = LABEL_COLORS[variant] === 'onPrimary';
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        isFilled ? styles.filled : variant !== 'plain' && styles.outlined,
        variant === 'floating' && styles.floating,
        variant === 'subtle' && styles.subtle,
        variant === 'destructive' && styles.destructive,
        isFilled && isDisabled && styles.disabled,
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text variant={isFilled ? 'heading' : 'bodyStrong'} color={color} isCentered>
        {isChecking ? t('connection.checking') : label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined,
  isDisabled,
  isRepeatable,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[styles.iconButton, isOutlined && styles.outlined, isDisabled && styles.dimmed]}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  filled: { minHeight: 52, borderRadius: RADIUS.control, backgroundColor: colors.primary },
  floating: {
    paddingHorizontal: 20,
    borderRadius: RADIUS.round,
    boxShadow: '0 4px 12px rgba(12, 17, 29, 0.25)',
  },
  subtle: { borderColor: colors.primarySubtle, backgroundColor: colors.primarySubtle },
  destructive: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.border },
  outlined: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.35 },
}));
