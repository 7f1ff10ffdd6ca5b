import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../api/RequestError';
import { useApiQuery } from '../../../api/useApiQuery';
import { useForm } from '../../../api/useForm';
import { useNow } from '../../../state/serverTime';
import { Notice } from '../../../ui/feedback/Notice';
import { SelectAllField } from '../../../ui/fields/SelectAllField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { ReasonField } from '../../orders/desk/ReasonField';
import { CancellationList } from '../details/CancellationList';
import { getCurrentRowIndex, getRowMinute } from '../grid/gridLayout';
import { DateTimeFields } from './SlotFields';

const COMMON_REASONS = ['rain', 'maintenance'] as const;

/** Returns a rain closure: the outdoor courts, from now until closing. */
function getDefaultValues(day: CalendarDay, nowMs: number) {
  return {
    courtIds: day.courts
      .filter(({ isIndoor, isArchived }) => !isIndoor && !isArchived)
      .map(({ id }) => id),
    startDate: day.date,
    startMinute: getRowMinute(day, getCurrentRowIndex(day, nowMs)),
    endDate: day.date,
    endMinute: getRowMinute(day, day.rows.length - 1) + GRID_STEP_MINUTES,
    reason: '',
  };
}

type CourtBlockSheetProps = {
  day: CalendarDay;
  onClose: () => void;
  onCreated: (blockId: string) => void;
};

export function CourtBlockSheet({ day, onClose, onCreated }: CourtBlockSheetProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [initialValues] = useState(() => getDefaultValues(day, nowMs));
  const form = useForm('POST /clubs/:clubId/court-blocks', initialValues, {
    onSuccess: ({ id }) => {
      onClose();
      onCreated(id);
    },
  });
  const { courtIds, reason, ...timeRange } = form.values;
  const params = { clubId: day.clubId };
  const { data: preview, error } = useApiQuery(
    'GET /clubs/:clubId/court-block-preview',
    courtIds.length > 0 ? { params, query: { ...timeRange, courtIds: courtIds.join() } } : null,
    { channel: `club:${day.clubId}` },
  );
  const cancellations = preview?.cancellations ?? [];
  const cancellationCount = cancellations.length;
  const label =
    cancellationCount > 0
      ? t('calendar.block.createAndCancel', { count: cancellationCount })
      : t('calendar.block.create');
  const refusal =
    courtIds.length > 0 ? error && translateError(error) : t('calendar.block.chooseCourts');

  async function createCourtBlock() {
    const confirmation = {
      title: t('calendar.block.confirmTitle', { count: cancellationCount }),
      message: t('calendar.block.confirmMessage'),
      confirmLabel: label,
      isDestructive: true,
    };
    if (!preview) return;
    await form.submitForm(
      {
        params,
        body: { courtIds, reason, startsAt: preview.startsAt, endsAt: preview.endsAt },
      },
      cancellationCount > 0 ? confirmation : undefined,
    );
  }
  const changeStartDate = (startDate: string) =>
    form.updateValues({
      startDate,
      endDate: startDate > timeRange.endDate ? startDate : timeRange.endDate,
    });
  const footer = (
    <PrimaryAction
      variant={cancellationCount > 0 ? 'destructive' : 'primary'}
      label={label}
      disabledReason={refusal}
      isPending={form.isPending || (!preview && !refusal)}
      error={form.error}
      onPress={createCourtBlock}
    />
  );
  return (
    <Sheet
      title={t('calendar.block.create')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <SelectAllField
        {...form.bindField('courtIds')}
        label={t('courts.title')}
        options={day.courts.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateTimeFields
        date={{
          label: t('calendar.block.startDate'),
          value: timeRange.startDate,
          onChange: changeStartDate,
        }}
        time={{ label: t('common.from'), ...form.bindField('startMinute') }}
      />
      <DateTimeFields
        date={{ label: t('calendar.block.endDate'), ...form.bindField('endDate') }}
        time={{ label: t('common.until'), ...form.bindField('endMinute') }}
      />
      <ReasonField
        {...form.bindField('reason')}
        commonReasons={COMMON_REASONS.map((name) => t(`calendar.block.reasons.${name}`))}
      />
      <Notice
        title={preview && t('calendar.block.span', preview)}
        message={t('calendar.block.hint')}
      />
      <CancellationList title={t('calendar.block.willCancel')} cancellations={cancellations} />
    </Sheet>
  );
}
