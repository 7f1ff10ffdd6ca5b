import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../api/account';
import { Button, IconButton } from '../../ui/Button';
import { DateSheet } from '../../ui/fields/DateField';
import { Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { DaySummary } from './DaySummary';

type DayNavigatorProps = {
  date: string | undefined;
  day: CalendarDay | undefined;
  actions: ReactNode;
  /** `undefined` is the club's current business date. */
  onChange: (date: string | undefined) => void;
};

export function DayNavigator({
  date: requestedDate = '',
  day,
  actions,
  onChange,
}: DayNavigatorProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isWide = useIsWide();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = Number.isNaN(Date.parse(requestedDate)) ? today : requestedDate;
  const isClosed = day?.entries.length === 0 && !day.rows.some(({ isOpen }) => isOpen);
  const summary = day && (isClosed ? t('courts.closed') : <DaySummary day={day} />);
  // Placed so that it moves neither arrow when it appears between two presses.
  const todayButton = date !== (day?.currentDate ?? today) && (
    <Button variant="plain" label={t('common.today')} onPress={() => onChange(undefined)} />
  );
  const summaryText = (
    <Text
      variant="caption"
      color="textMuted"
      isCentered={!isWide}
      style={isWide ? styles.wideSummary : styles.summary}
    >
      {summary}
    </Text>
  );
  const nextButton = (
    <IconButton
      icon={ChevronRight}
      isRepeatable
      label={t('calendar.nextDay')}
      isOutlined={isWide}
      onPress={() => onChange(addDays(date, 1))}
    />
  );
  return (
    <>
      <Row style={isWide ? styles.wideBar : styles.bar}>
        <Row gap={isWide ? 8 : 0} isFlexible>
          <IconButton
            icon={ChevronLeft}
            isRepeatable
            label={t('calendar.previousDay')}
            isOutlined={isWide}
            onPress={() => onChange(addDays(date, -1))}
          />
          {isWide && nextButton}
          <Touchable
            onPress={() => setIsPickerOpen(true)}
            style={isWide ? styles.wideDate : styles.date}
          >
            <Text variant={isWide ? 'title' : 'heading'} isCentered={!isWide}>
              {formatDate(date, isWide ? 'long' : 'short')}
            </Text>
            {isWide && summaryText}
          </Touchable>
          {todayButton}
          {!isWide && nextButton}
        </Row>
        {actions}
        {isPickerOpen && (
          <DateSheet
            label={t('common.date')}
            value={date}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Row>
      {!isWide && summaryText}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 4, paddingRight: 8, marginVertical: -8 },
  wideBar: { paddingHorizontal: 16, paddingVertical: 12 },
  date: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  wideDate: { paddingLeft: 8, flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  wideSummary: { minHeight: 18 },
  summary: { minHeight: 24, paddingHorizontal: 8, pointerEvents: 'none' },
});
