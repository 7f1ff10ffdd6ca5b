import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../api/RequestError';
import { useForm } from '../../../api/useForm';
import { useNow } from '../../../state/serverTime';
import { Notice } from '../../../ui/feedback/Notice';
import { SelectAllField } from '../../../ui/fields/SelectAllField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { ReasonField } from '../../orders/desk/ReasonField';
import { getCurrentRowIndex, getRowMinute } from '../grid/gridLayout';
import { CourtBlockPlan } from './CourtBlockPlan';
import { DateTimeFields } from './SlotFields';
import { useCourtBlockPlan } from './useCourtBlockPlan';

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

function describeOutcome(t: TFunction, moveCount: number, cancellationCount: number): string {
  if (moveCount > 0 && cancellationCount > 0)
    return t('blockPlan.createMoveAndCancel', { moveCount, cancellationCount });
  if (moveCount > 0) return t('blockPlan.createAndMove', { count: moveCount });
  return cancellationCount > 0
    ? t('calendar.block.createAndCancel', { count: cancellationCount })
    : t('calendar.block.create');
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
  const area = courtIds.length > 0 ? { ...timeRange, courtIds: courtIds.join() } : null;
  const plan = useCourtBlockPlan(day.clubId, area);
  const { span, moves, displacements, error } = plan;
  const cancellationCount = displacements.filter(({ outcome }) => outcome === 'cancelled').length;
  const label = describeOutcome(t, moves.length, cancellationCount);
  const disabledReason = area ? error && translateError(error) : t('calendar.block.chooseCourts');

  async function createCourtBlock() {
    const confirmation = {
      title:
        cancellationCount > 0
          ? t('calendar.block.confirmTitle', { count: cancellationCount })
          : t('blockPlan.confirmTitle'),
      message: t('calendar.block.confirmMessage'),
      confirmLabel: label,
      isDestructive: cancellationCount > 0,
    };
    if (!span) return;
    await form.submitForm(
      { params: { clubId: day.clubId }, body: { ...span, courtIds, reason, moves } },
      displacements.length > 0 ? confirmation : undefined,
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
      disabledReason={disabledReason}
      isPending={form.isPending || (!span && !disabledReason)}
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
      <Notice title={span && t('calendar.block.span', span)} message={t('calendar.block.hint')} />
      <CourtBlockPlan plan={plan} />
    </Sheet>
  );
}
