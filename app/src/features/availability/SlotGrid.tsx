import {
  computeColumnWidth,
  type GridCourt,
  type GridRow,
  computeMinColumnWidth,
  getRoofKey,
  GRID_INSET,
  HEADER_ROW_HEIGHT,
  listRoofGroups,
  listRowGroups,
  MAX_FONT_SCALE,
  ROW_HEIGHT,
  TIME_COLUMN_WIDTH,
} from '@padel/core/design/slotGridLayout.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import Sun from 'lucide-react-native/icons/sun';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Layout';
import { NightCaption } from '../../ui/NightCaption';
import { Text } from '../../ui/Text';
import { CONTENT_MAX_WIDTH, createStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { SlotRow, type SlotRowProps } from './SlotRow';

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

function RoofLabel({ courts }: { courts: [GridCourt, ...GridCourt[]] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={{ flex: courts.length }}>
      <Row gap={4} justify="center" style={styles.roof}>
        {courts.length > 1 && (
          <Icon icon={courts[0].isIndoor ? Warehouse : Sun} color="textMuted" size={15} />
        )}
        <Text
          {...HEADER_TEXT_PROPS}
          variant={courts.length > 1 ? 'caption' : 'tabLabel'}
          color="textMuted"
        >
          {t(getRoofKey(courts[0]))}
        </Text>
      </Row>
    </View>
  );
}

function TimeLabels({ rows }: { rows: readonly GridRow[] }) {
  const styles = useStyles();
  return (
    <View style={styles.times}>
      {rows.map(({ startsAt, minute }) => (
        <View key={startsAt} style={styles.time}>
          <Text
            {...(minute % 60 === 0
              ? { variant: 'captionStrong' }
              : { variant: 'caption', color: 'textMuted' })}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatTime(startsAt)}
          </Text>
          <NightCaption timestamp={startsAt} />
        </View>
      ))}
    </View>
  );
}

type SlotGridProps = Omit<SlotRowProps, 'row' | 'formatPrice'> & { rows: readonly GridRow[] };

/** Courts as columns and start times as rows. The times stay in view while the courts scroll sideways. */
export function SlotGrid({ rows, ...rowProps }: SlotGridProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { courts } = rowProps;
  const rowGroups = listRowGroups(rows);
  const viewportWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH) - GRID_INSET;
  const minColumnWidth = computeMinColumnWidth(courts, { t, formatPrice });
  const width = courts.length * computeColumnWidth(minColumnWidth, courts.length, viewportWidth);
  return (
    <Row gap={0} align="flex-start">
      <View style={styles.times}>
        {rowGroups.map((group) => (
          <TimeLabels key={group[0].startsAt} rows={group} />
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        <View style={[styles.columns, { width }]}>
          <Row gap={0}>
            {listRoofGroups(courts).map((group) => (
              <RoofLabel key={group[0].id} courts={group} />
            ))}
          </Row>
          {rowGroups.map((group) => (
            <Fragment key={group[0].startsAt}>
              <Row gap={0} style={styles.names}>
                {courts.map(({ id, name }) => (
                  <Text
                    key={id}
                    {...HEADER_TEXT_PROPS}
                    variant="captionStrong"
                    isCentered
                    isFlexible
                  >
                    {name}
                  </Text>
                ))}
              </Row>
              {group.map((row) => (
                <SlotRow key={row.startsAt} {...rowProps} row={row} formatPrice={formatPrice} />
              ))}
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  times: { minWidth: TIME_COLUMN_WIDTH, paddingTop: HEADER_ROW_HEIGHT },
  time: { height: ROW_HEIGHT, justifyContent: 'center' },
  columns: { flexGrow: 1 },
  roof: {
    height: HEADER_ROW_HEIGHT,
    marginHorizontal: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  names: { height: HEADER_ROW_HEIGHT },
}));
