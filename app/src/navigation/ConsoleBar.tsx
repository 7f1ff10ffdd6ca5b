import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, PaletteContext } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useStaffClub } from './staffConsole';

/** Opens a staff member's club console from above the tabs. Other users see nothing. */
export function ConsoleBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const club = useStaffClub();
  if (!club) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('ClubConsole', { clubId: club.id })}
      style={styles.bar}
    >
      <PaletteContext value="ink">
        <Icon icon={Store} color="primary" />
        <Text variant="bodyStrong" numberOfLines={1} isFlexible>
          {t('common.clubConsole')}
        </Text>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </PaletteContext>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    backgroundColor: colors.ink,
  },
}));
