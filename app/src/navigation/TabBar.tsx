import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_SCREENS } from '../screenPaths/screens';
import { useLanguage } from '../state/language';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, useIsCompact } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ConsoleBar } from './ConsoleBar';

export function TabBar({
  activeName,
  onSelect,
}: {
  activeName: string | undefined;
  onSelect: (name: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const labelStyle = useLanguage() === 'ka' && isCompact && styles.condensedLabel;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <ConsoleBar />
      <View role="tablist" style={styles.tabList}>
        {TAB_SCREENS.map(({ name, icon, labelKey }) => {
          const color = name === activeName ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === activeName}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, name === activeName && styles.activeIndicator]}>
                <Icon icon={icon} color={color} size={22} />
              </View>
              <Text
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={labelStyle}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  tabList: { flexDirection: 'row' },
  // Widths follow the labels, so that five Georgian labels fit in 320 points.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  condensedLabel: { fontSize: 10, letterSpacing: -0.3, paddingHorizontal: 1 },
  indicator: {
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  activeIndicator: { backgroundColor: colors.primarySubtle },
}));
