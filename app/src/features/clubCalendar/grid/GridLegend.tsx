import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles, useColors } from '../../../ui/theme';
import { getEntryColors } from './entryColors';

const LEGEND_ITEMS = [
  { tone: 'primary', labelKey: 'calendar.legend.due' },
  { tone: 'success', labelKey: 'calendar.paid' },
  { tone: 'danger', labelKey: 'calendar.legend.unpaid' },
  { tone: 'warning', labelKey: 'customers.filters.overpaid' },
  { tone: 'lesson', labelKey: 'calendar.legend.coaching' },
] as const;

export const GridLegend = memo(function GridLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap={16} isWrapping style={styles.legend}>
      {LEGEND_ITEMS.map(({ tone, labelKey }) => (
        <Row key={tone}>
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: colors[getEntryColors(tone).background],
                borderColor: colors[tone],
              },
            ]}
          />
          <Text variant="caption" color="textMuted">
            {t(labelKey)}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  legend: {
    rowGap: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
}));
