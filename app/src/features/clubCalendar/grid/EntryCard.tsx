import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { formatTimeRange } from '@padel/core/i18n/format.ts';
import { dequal } from 'dequal/lite';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Animated, StyleSheet, View } from 'react-native';
import {
  describeEntryStatus,
  formatEntryNote,
  formatEntryTitle,
} from '../../../components/texts/calendarEntryText';
import type { IconComponent } from '../../../ui/Icon';
import { RADIUS, type Tone, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { AVATAR_ROW_HEIGHT, EntryAvatars } from './EntryAvatars';
import { getEntryColors } from './entryColors';
import { EntryText, LINE_HEIGHT } from './EntryText';
import type { Frame } from './gridLayout';
import { StickyContent } from './StickyContent';

const VERTICAL_INSETS = 7;
const DEBT_STRIP_HEIGHT = LINE_HEIGHT + 2;
/** A smaller entry has no room for its time range and icon. */
const TIME_MIN_SIZE = { width: 104, lineCount: 4 };
const STATUS_ICONS: Partial<Record<Tone, IconComponent>> = {
  success: Check,
  danger: TriangleAlert,
};

function listPeople(entry: CalendarEntry) {
  if (entry.kind === 'block') return [];
  return (entry.kind === 'booking' ? entry.players : entry.students) ?? [];
}

type EntryCardProps = {
  entry: CalendarEntry;
  courtName: string;
  frame: Frame;
  hasEnded: boolean;
  earlierDebtTetri: number;
  scrollY: Animated.Value;
  isSelected: boolean;
  isDragged: boolean;
  onPressStart: (entry: CalendarEntry) => void;
  onPress: (entry: CalendarEntry) => void;
};

/** Its props are compared deeply, because a refetch replaces every `entry`. */
export const EntryCard = memo(function EntryCard({
  entry,
  courtName,
  frame,
  hasEnded,
  earlierDebtTetri,
  scrollY,
  isSelected,
  isDragged,
  onPressStart,
  onPress,
}: EntryCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const title = formatEntryTitle(t, entry);
  const note = formatEntryNote(t, entry);
  const { status, tone } = describeEntryStatus(t, entry, hasEnded);
  const { color, background } = getEntryColors(tone);
  const debt = earlierDebtTetri ? t('customers.owes', { amountTetri: earlierDebtTetri }) : '';
  // In a lower entry the strip is only a red edge.
  const hasDebtText =
    debt !== '' && frame.height >= VERTICAL_INSETS + LINE_HEIGHT + DEBT_STRIP_HEIGHT;
  const textHeight = frame.height - VERTICAL_INSETS - (hasDebtText ? DEBT_STRIP_HEIGHT : 0);
  const lineCount = Math.max(1, Math.floor(textHeight / LINE_HEIGHT));
  const timeRange = formatTimeRange(entry);
  const hasTime = frame.width >= TIME_MIN_SIZE.width && lineCount >= TIME_MIN_SIZE.lineCount;
  const isClass = entry.kind === 'class';
  const details = isClass ? [note, status] : [status, note];
  const lines = [title, hasTime ? timeRange : '', ...details].filter(Boolean);
  const iconByLine = new Map([[status, STATUS_ICONS[tone]]]);
  if (isClass) iconByLine.set(note, GraduationCap);
  const people = listPeople(entry);
  const freeHeight = textHeight - lines.length * LINE_HEIGHT;
  const hasAvatars = people.length > 0 && (isClass || hasTime) && freeHeight >= AVATAR_ROW_HEIGHT;
  const spareHeight = freeHeight - (hasAvatars ? AVATAR_ROW_HEIGHT : 0);
  // The status, and then the title, may take a second line where the entry is tall enough.
  const wrappedLines = [status, title].slice(0, Math.max(0, Math.floor(spareHeight / LINE_HEIGHT)));
  const maxTextOffset = spareHeight - wrappedLines.length * LINE_HEIGHT;
  return (
    <View
      onStartShouldSetResponderCapture={() => {
        onPressStart(entry);
        return false;
      }}
      style={[styles.frame, frame, isDragged && styles.dragged]}
    >
      <Touchable
        aria-label={[title, status, debt, note, courtName, timeRange].filter(Boolean).join(', ')}
        onPress={() => onPress(entry)}
        style={[
          styles.card,
          {
            backgroundColor: colors[background],
            borderColor: color === 'onPrimary' ? colors[background] : `${colors[color]}40`,
            paddingVertical: lineCount > 2 ? 5 : 1,
          },
          isSelected && [styles.selected, { outlineColor: colors.text }],
        ]}
      >
        <StickyContent frame={frame} maxOffset={maxTextOffset} scrollY={scrollY}>
          {lines.slice(0, lineCount).map((line, index) => (
            <EntryText
              key={index}
              text={line}
              maxLineCount={wrappedLines.includes(line) ? 2 : 1}
              colors={colors}
              color={color}
              isStrong={line === title || (hasTime && iconByLine.has(line))}
              icon={hasTime ? iconByLine.get(line) : undefined}
            />
          ))}
          {hasAvatars && <EntryAvatars people={people} />}
        </StickyContent>
        {debt ? (
          <View
            style={[
              styles.debtStrip,
              { backgroundColor: colors.danger, borderColor: colors.surface },
            ]}
          >
            {hasDebtText && (
              <EntryText
                text={debt}
                maxLineCount={1}
                colors={colors}
                color="onPrimary"
                isStrong
                icon={frame.width >= TIME_MIN_SIZE.width ? TriangleAlert : undefined}
              />
            )}
          </View>
        ) : null}
      </Touchable>
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingLeft: 3, paddingRight: 2, paddingTop: 1, paddingBottom: 2 },
  card: {
    flex: 1,
    paddingHorizontal: '4%',
    borderWidth: 1,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  debtStrip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: 4,
    paddingHorizontal: '4%',
    borderTopWidth: 1,
  },
  selected: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1 },
  dragged: { opacity: 0.4 },
});
