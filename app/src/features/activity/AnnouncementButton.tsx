import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { GRID_STEP_MINUTES, LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { LIMITS } from '@padel/core/limits.ts';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/RequestError';
import { useApiQuery } from '../../api/useApiQuery';
import { useForm } from '../../api/useForm';
import { showToast } from '../../state/overlays';
import { useNow } from '../../state/serverTime';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { DateField } from '../../ui/fields/DateField';
import { Field } from '../../ui/fields/Field';
import { IntervalField } from '../../ui/fields/IntervalField';
import { TextField } from '../../ui/fields/TextField';
import { ListCard, ListRow } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { useFormat } from '../../ui/useFormat';

const DAY_BOUNDS = { start: 0, end: LATEST_CLOSING_MINUTE };

/** Returns the rest of the shown day or, if that is past, its hours on the current date. */
function getDefaultValues({ date, currentDate, rows }: CalendarDay, nowMs: number) {
  const minutes = rows.map(({ startsAt }) => getBusinessMinute(date, startsAt));
  const currentIndex =
    date === currentDate ? rows.findLastIndex(({ startsAt }) => Date.parse(startsAt) <= nowMs) : 0;
  return {
    date: date < currentDate ? currentDate : date,
    interval: {
      start: minutes[Math.max(0, currentIndex)] ?? 0,
      end: (minutes.at(-1) ?? 0) + GRID_STEP_MINUTES,
    },
    text: '',
  };
}

function AnnouncementSheet({ day, onClose }: { day: CalendarDay; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const nowMs = useNow();
  const [initialValues] = useState(() => getDefaultValues(day, nowMs));
  const form = useForm('POST /clubs/:clubId/announcements', initialValues, {
    onSuccess: () => {
      onClose();
      showToast(t('announcements.sent'));
    },
  });
  const { date, interval, text } = form.values;
  const params = { clubId: day.clubId };
  const span = { date, startMinute: interval.start, endMinute: interval.end };
  const { data: preview, error } = useApiQuery('GET /clubs/:clubId/announcement-preview', {
    params,
    query: span,
  });
  const { recipientCount = 0, unreachableCount = 0, recentAnnouncements = [] } = preview ?? {};
  const limit = LIMITS.announcementsPerDay;
  const sentCount = recentAnnouncements.length;

  function findDisabledReason() {
    if (!preview) return error ? translateError(error) : t('common.loading');
    if (sentCount >= limit) return t('errors.announcement_limit_reached', { limit });
    return recipientCount === 0 ? t('errors.announcement_has_no_recipients') : undefined;
  }
  return (
    <FormSheet
      title={t('announcements.title')}
      form={form}
      submitLabel={
        recipientCount > 0
          ? t('announcements.send', { count: recipientCount })
          : t('announcements.title')
      }
      disabledReason={findDisabledReason()}
      onSubmit={() => form.submitForm({ params, body: { ...span, text } })}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('text')}
        label={t('announcements.text')}
        placeholder={t('announcements.placeholder')}
        hint={t('announcements.hint')}
        maxLength={LIMITS.announcementLength}
        multiline
      />
      <DateField {...form.bindField('date')} label={t('common.date')} minDate={day.currentDate} />
      <IntervalField {...form.bindField('interval')} date={date} bounds={DAY_BOUNDS} />
      {unreachableCount > 0 && (
        <Notice
          tone="warning"
          icon={Phone}
          message={t('announcements.unreachable', { unreachableCount, recipientCount })}
        />
      )}
      {sentCount > 0 && (
        <Field label={t('announcements.recent', { sentCount, limit })}>
          <ListCard>
            {recentAnnouncements.map((announcement) => (
              <ListRow
                key={announcement.id}
                label={announcement.text}
                description={formatDayAndTime(announcement.createdAt)}
              />
            ))}
          </ListCard>
        </Field>
      )}
    </FormSheet>
  );
}

export function AnnouncementButton({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon={MessageSquare}
        label={t('announcements.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AnnouncementSheet day={day} onClose={() => setIsOpen(false)} />}
    </>
  );
}
