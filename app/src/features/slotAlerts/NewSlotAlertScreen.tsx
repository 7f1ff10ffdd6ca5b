import { parseCourtSearch, toWindowParams } from '@padel/core/domain/courtSearch.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { parseEnum, SPORTS } from '@padel/core/enums.ts';
import { formatIntervals } from '@padel/core/i18n/format.ts';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSport, useToday } from '../../api/account';
import { type RequestError, translateError } from '../../api/RequestError';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { TimeWindowFields } from '../../components/fields/TimeWindowFields';
import { useDurationOptions } from '../../components/fields/useDurationOptions';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { showToast } from '../../state/overlays';
import { Notice } from '../../ui/feedback/Notice';
import { PickerField } from '../../ui/fields/Field';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Sheet } from '../../ui/overlays/Sheet';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';
import { SlotAlertCard } from './SlotAlertCard';

type Params = ScreenProps<'NewSlotAlert'>;

/** Offers the slot that a `slot_alert_has_free_slot` error names. */
function FreeSlotAction({ error }: { error: RequestError }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { courtId, startsAt, durationMinutes } = error.details;
  const slot = {
    courtId: String(courtId),
    startsAt: String(startsAt),
    duration: String(durationMinutes),
  };
  return (
    <>
      <Notice tone="success" message={translateError(error)} />
      <PrimaryAction
        label={t('courts.sections.book')}
        onPress={() => navigation.replace('ConfirmBooking', slot)}
      />
    </>
  );
}

export function NewSlotAlertScreen({ clubId, cityId, ...params }: Params) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<Params>();
  const durationOptions = useDurationOptions();
  const selectedSport = useSport();
  const today = useToday();
  const [isWindowOpen, setIsWindowOpen] = useState(false);
  const clubQuery = useApiQuery('GET /clubs/:clubId', clubId ? { params: { clubId } } : null);
  const creation = useApiMutation('POST /slot-alerts', {
    isErrorInline: true,
    onSuccess: () => {
      navigation.replace('SlotAlerts');
      showToast(t('slotAlerts.created'));
      void requestNotificationPermission();
    },
  });
  if (clubId && !clubQuery.data)
    return <PlaceholderScreen title={t('slotAlerts.newTitle')} query={clubQuery} />;

  const { date = today, window, durationMinutes, isIndoorOnly } = parseCourtSearch(params);
  const search = {
    sport: parseEnum(SPORTS, params.sport) ?? selectedSport,
    isIndoorOnly,
    date,
    fromMinute: window?.start ?? 0,
    toMinute: window?.end ?? LATEST_CLOSING_MINUTE,
    durationMinutes,
  };

  function changeSearch(change: Params) {
    creation.setError(undefined);
    updateParams(change);
  }
  const footer =
    creation.error?.code === 'slot_alert_has_free_slot' ? (
      <FreeSlotAction error={creation.error} />
    ) : (
      <PrimaryAction
        label={t('slotAlerts.create')}
        isPending={creation.isPending}
        error={creation.error}
        onPress={() => creation.sendRequest({ body: { ...search, clubId, cityId } })}
      />
    );
  return (
    <Screen title={t('slotAlerts.newTitle')} footer={footer}>
      <SlotAlertCard alert={{ ...search, clubName: clubQuery.data?.name ?? null }} />
      <PickerField
        label={t('courts.whenToPlay')}
        valueText={window ? formatIntervals([window]) : t('courts.anyTime')}
        onPress={() => setIsWindowOpen(true)}
      />
      <SegmentedControl
        label={t('common.duration')}
        options={durationOptions}
        value={durationMinutes}
        onChange={(selectedMinutes) => changeSearch({ duration: String(selectedMinutes) })}
      />
      <Notice icon={Bell} message={t('slotAlerts.explanation')} />
      {isWindowOpen && (
        <Sheet title={t('courts.whenToPlay')} onClose={() => setIsWindowOpen(false)}>
          <TimeWindowFields
            date={date}
            value={window}
            onChange={(newWindow) => {
              setIsWindowOpen(false);
              changeSearch(toWindowParams(newWindow));
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
