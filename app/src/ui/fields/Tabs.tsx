import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Row } from '../layout/Layout';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE } from '../theme';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './Chip';

/** Underlined tabs from edge to edge of a padded screen. They scroll sideways if they overflow. */
export function Tabs<Value>({
  label,
  options,
  value,
  onChange,
  actions,
}: ChoiceProps<Value> & { actions?: ReactNode }) {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="tablist" aria-label={label} gap={0} style={styles.tabList}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.tab}
              >
                <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
                  {option.label}
                </Text>
                {isSelected && <View style={styles.underline} />}
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
      {actions}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { marginHorizontal: -16, paddingRight: 8, borderBottomWidth: 1, borderColor: colors.border },
  tabList: { paddingLeft: 6 },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  underline: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
