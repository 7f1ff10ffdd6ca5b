import { Platform, Switch } from 'react-native';
import { ListRow } from './List';
import { useColors } from './theme';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
};

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  const colors = useColors();
  const webProps = Platform.select({
    web: { activeThumbColor: colors.onCourt, style: { height: 26 } },
  });
  return (
    <ListRow
      label={label}
      description={description}
      trailing={
        <Switch
          {...webProps}
          aria-label={label}
          value={value}
          disabled={isDisabled}
          onValueChange={(isOn) => void onChange(isOn)}
          thumbColor={colors.onCourt}
          trackColor={{ true: colors.primary, false: colors.textMuted }}
        />
      }
    />
  );
}
