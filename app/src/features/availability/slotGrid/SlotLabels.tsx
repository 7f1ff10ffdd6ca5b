import { type GridArea, toIndexRange } from '@padel/core/design/gridWindow.ts';
import {
  computeRowTop,
  type GridCourt,
  type GridRow,
  HEADER_ROW_HEIGHT,
  listRoofGroups,
  MAX_FONT_SCALE,
  ROW_HEIGHT,
  ROWS_PER_GROUP,
  TIME_COLUMN_WIDTH,
} from '@padel/core/design/slotGridLayout.ts';
import { containsInterval, type Interval } from '@padel/core/domain/intervals.ts';
import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { formatTime } from '@padel/core/i18n/format.ts';
import Sun from 'lucide-react-native/icons/sun';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Layout';
import { NightCaption } from '../../../ui/NightCaption';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { type CellPosition, computeCellInsets } from './slotCellLayout';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

function RoofLabel({ courts }: { courts: [GridCourt, ...GridCourt[]] }) {
  const { t } = useTranslation();
  const { border: borderColor } = useColors();
  return (
    <View style={{ flex: courts.length }}>
      <Row gap={4} justify="center" style={[styles.roof, { borderColor }]}>
        {courts.length > 1 && (
          <Icon icon={courts[0].isIndoor ? Warehouse : Sun} color="textMuted" size={15} />
        )}
        <Text
          {...LINE_PROPS}
          variant={courts.length > 1 ? 'caption' : 'tabLabel'}
          color="textMuted"
        >
          {t(getRoofKey(courts[0]))}
        </Text>
      </Row>
    </View>
  );
}

export const RoofLabels = memo(function RoofLabels({ courts }: { courts: readonly GridCourt[] }) {
  return (
    <Row gap={0}>
      {listRoofGroups(courts).map((group) => (
        <RoofLabel key={group[0].id} courts={group} />
      ))}
    </Row>
  );
});

const CourtName = memo(function CourtName(props: CellPosition & { name: string }) {
  return (
    <View style={[styles.name, computeCellInsets(props)]}>
      <Text {...LINE_PROPS} variant="captionStrong" isCentered>
        {props.name}
      </Text>
    </View>
  );
});

type CourtNamesProps = { courts: readonly GridCourt[]; rowCount: number; window: GridArea };

/** The names above each group of rows. */
export function CourtNames({ courts, rowCount, window: { columns, rows } }: CourtNamesProps) {
  const firstRowIndexes = Array.from(
    { length: Math.ceil(rowCount / ROWS_PER_GROUP) },
    (_, groupIndex) => groupIndex * ROWS_PER_GROUP,
  ).filter((rowIndex) => rows.start <= rowIndex && rowIndex <= rows.end);
  return firstRowIndexes.flatMap((rowIndex) =>
    courts
      .slice(columns.start, columns.end)
      .map(({ id, name }, index) => (
        <CourtName
          key={`${id} ${rowIndex}`}
          name={name}
          columnIndex={columns.start + index}
          columnCount={courts.length}
          top={computeRowTop(rowIndex) - HEADER_ROW_HEIGHT}
        />
      )),
  );
}

const TimeLabel = memo(function TimeLabel({ startsAt, minute, top }: GridRow & { top: number }) {
  return (
    <View style={[styles.time, { top }]}>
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
  );
});

/** The first and last labels are always rendered, because a night's caption can widen the column. */
export function TimeLabels({ rows, range }: { rows: readonly GridRow[]; range: Interval }) {
  const isRendered = (index: number) =>
    index === 0 || index === rows.length - 1 || containsInterval(range, toIndexRange(index));
  return (
    <View style={styles.times}>
      {rows.map(
        (row, index) =>
          isRendered(index) && <TimeLabel key={row.startsAt} {...row} top={computeRowTop(index)} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  roof: { height: HEADER_ROW_HEIGHT, marginHorizontal: 2, borderBottomWidth: 1 },
  name: { position: 'absolute', height: HEADER_ROW_HEIGHT, justifyContent: 'center' },
  times: { minWidth: TIME_COLUMN_WIDTH },
  // It takes no height, so `top` positions it. Unlike an absolute view, it gives its parent a width.
  time: { height: ROW_HEIGHT, marginBottom: -ROW_HEIGHT, justifyContent: 'center' },
});
