import { Platform, Switch, View } from 'react-native';
import { ListRow } from '../layout/List';
import { useColors } from '../theme';
import { useImmediateValue } from './useImmediateValue';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
};

/** On the web the row is a `<label>`, so a press anywhere on it toggles the switch. */
const ROW_PROPS = Platform.select<object>({ web: { role: 'label' } });

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  const colors = useColors();
  const [isOn, changeValue] = useImmediateValue(value, onChange);
  const webProps = Platform.select({
    web: { activeThumbColor: colors.onCourt, style: { height: 26 } },
  });
  return (
    <View {...ROW_PROPS}>
      <ListRow
        label={label}
        description={description}
        trailing={
          <Switch
            {...webProps}
            aria-label={label}
            value={isOn}
            disabled={isDisabled}
            onValueChange={changeValue}
            thumbColor={colors.onCourt}
            trackColor={{ true: colors.primary, false: colors.switchOff }}
          />
        }
      />
    </View>
  );
}
