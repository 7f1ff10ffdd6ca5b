import {
  doAreasOverlap,
  type GridArea,
  selectRenderedControls,
} from '@padel/core/design/gridWindow.ts';
import {
  computeColumnWidth,
  computeMinColumnWidth,
  computeRowTop,
  GRID_INSET,
  type GridCourt,
  type GridRow,
  HEADER_ROW_HEIGHT,
  MEAN_ROW_HEIGHT,
  ROW_HEIGHT,
} from '@padel/core/design/slotGridLayout.ts';
import { formatPrice } from '@padel/core/i18n/format.ts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useIsOnline } from '../../../state/connection';
import { useLanguage } from '../../../state/language';
import { ignoreWhileHidden } from '../../../ui/layout/ignoreWhileHidden';
import { useScrollOffsetRef } from '../../../ui/layout/scrollTracker';
import { useGridWindow } from '../../../ui/layout/useGridWindow';
import { CONTENT_MAX_WIDTH } from '../../../ui/theme';
import { listSlotCells } from './slotCellLayout';
import { FreeCell, FullRow, TakenCell, useCellStyles } from './SlotCells';
import { CourtNames, RoofLabels, TimeLabels } from './SlotLabels';

/** The least part of an unscrolled screen's height that its other content takes. */
const MIN_VERTICAL_INSET = 320;

type SlotGridProps = {
  rows: readonly GridRow[];
  courts: readonly GridCourt[];
  /** The slots that start then are emphasized. */
  searchedMinute: number | undefined;
  onSelect: (slot: { courtId: string; startsAt: string }) => void;
  onRequestAlert: (minute: number) => void;
};

function useColumnAxis(courts: readonly GridCourt[]) {
  const { t } = useTranslation();
  const language = useLanguage();
  const viewportSize = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH) - GRID_INSET;
  const minWidth = useMemo(
    () =>
      computeMinColumnWidth(courts, { t, formatPrice: (tetri) => formatPrice(tetri, language) }),
    [courts, t, language],
  );
  const itemSize = computeColumnWidth(minWidth, courts.length, viewportSize);
  return { itemCount: courts.length, itemSize, viewportSize, initialOffset: 0 };
}

/** Courts as columns and start times as rows. The times stay in view while the courts scroll sideways. */
export function SlotGrid({ rows, courts, searchedMinute, ...handlers }: SlotGridProps) {
  const cellStyles = useCellStyles();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const onSelect = useLatestCallback(handlers.onSelect);
  const onRequestAlert = useLatestCallback(handlers.onRequestAlert);
  const { controls, takenCells } = useMemo(() => listSlotCells(rows, courts), [rows, courts]);

  const columnAxis = useColumnAxis(courts);
  const { window, isPartial, trackOffsetX, trackOffsetY } = useGridWindow(columnAxis, {
    itemCount: rows.length,
    itemSize: MEAN_ROW_HEIGHT,
    viewportSize: useWindowDimensions().height,
    initialOffset: -MIN_VERTICAL_INSET,
  });
  const gridRef = useScrollOffsetRef((offset) => trackOffsetY(offset - HEADER_ROW_HEIGHT));
  const contentSize = {
    width: courts.length * columnAxis.itemSize,
    height: computeRowTop(rows.length - 1) + ROW_HEIGHT,
  };

  const getCellProps = (cell: GridArea) => ({
    styles: cellStyles,
    columnIndex: cell.columns.start,
    columnCount: courts.length,
    top: computeRowTop(cell.rows.start),
  });
  return (
    <View ref={gridRef} collapsable={false} aria-busy={isPartial} style={styles.grid}>
      <TimeLabels rows={rows} range={window.rows} />
      <ScrollView
        horizontal
        scrollEventThrottle={16}
        onScroll={ignoreWhileHidden(({ nativeEvent }) => trackOffsetX(nativeEvent.contentOffset.x))}
        contentContainerStyle={styles.columns}
      >
        <View style={[styles.columns, contentSize]}>
          <RoofLabels courts={courts} />
          <CourtNames courts={courts} rowCount={rows.length} window={window} />
          {takenCells
            .filter((cell) => doAreasOverlap(cell, window))
            .map((cell) => (
              <TakenCell key={`${cell.columns.start} ${cell.rows.start}`} {...getCellProps(cell)} />
            ))}
          {selectRenderedControls(controls, window).map((control) => {
            const { row, slot } = control;
            return slot ? (
              <FreeCell
                key={`${slot.court.id} ${row.startsAt}`}
                {...getCellProps(control)}
                courtId={slot.court.id}
                courtName={slot.court.name}
                startsAt={row.startsAt}
                priceTetri={slot.priceTetri}
                language={language}
                isSearched={isOnline && row.minute === searchedMinute}
                isDisabled={!isOnline}
                onSelect={onSelect}
              />
            ) : (
              <FullRow
                key={row.startsAt}
                {...row}
                top={computeRowTop(control.rows.start)}
                onRequestAlert={onRequestAlert}
              />
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row' }, columns: { flexGrow: 1 } });
