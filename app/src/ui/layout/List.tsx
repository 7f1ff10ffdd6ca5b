import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ChoiceProps } from '../fields/Chip';
import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme';
import { Touchable } from '../Touchable';
import { Card, Row, Stack } from './Layout';

type RowContentProps = {
  label: string;
  description?: string;
  icon?: IconComponent;
  color?: ColorName;
  isStrong?: boolean;
  leading?: ReactNode;
  badge?: ReactNode;
  trailing?: ReactNode;
};

function RowContent({
  label,
  description,
  icon,
  color,
  isStrong,
  leading,
  badge,
  trailing,
}: RowContentProps) {
  return (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <Stack gap={2} isFlexible>
        <Text variant={isStrong ? 'bodyStrong' : 'body'} color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
        {badge}
      </Stack>
      {trailing}
    </>
  );
}

/** A card of `ListRow`s. */
export function ListCard(props: ViewProps) {
  return <Card {...props} gap={0} padding={4} />;
}

/** With `onPress` the whole row is a button, so `trailing` must not contain another. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?: () => unknown }) {
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
}

export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.row}
          >
            <RowContent {...option} color={option.isDisabled ? 'textMuted' : 'text'} />
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'textMuted'}
              size={22}
            />
          </Touchable>
        );
      })}
    </ListCard>
  );
}

/** A label and its value on one line. */
export function DetailRow({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}) {
  return (
    <Row align="flex-start" gap={16}>
      <Text color="textMuted" isFlexible>
        {label}
      </Text>
      <Text variant="bodyStrong" color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  value: { textAlign: 'right', maxWidth: '58%' },
});
