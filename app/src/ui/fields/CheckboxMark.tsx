import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { createStyles } from '../theme';

/** The box of a `Touchable` that has the role `checkbox`. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
