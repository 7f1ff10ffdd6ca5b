import type { ClubSearchItem } from '@padel/core/contract/availability.ts';
import { type CourtSearch, toSearchParams } from '@padel/core/domain/courtSearch.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { isCausedByReservations } from '@padel/core/domain/slotRefusals.ts';
import { formatIntervals, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../api/account';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { SlotAlertButton } from '../slotAlerts/SlotAlertButton';

/** The next step at a club with no matching slot: an alert while one can become available, else the next day. */
export function NoSlotsRow({ club, search }: { club: ClubSearchItem; search: CourtSearch }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDuration } = useFormat();
  const today = useToday();
  const { id: clubId, kind, slotRefusal } = club;
  if (kind === 'external' || !slotRefusal) return null;

  const { date = today, window, durationMinutes } = search;
  if (slotRefusal.reason === 'started') {
    const params = { ...toSearchParams(search), clubId, date: addDays(date, 1) };
    return (
      <Button label={t('courts.showNextDay')} onPress={() => navigation.navigate('Club', params)} />
    );
  }
  if (!isCausedByReservations(slotRefusal)) return null;
  const criteria = joinDetails(
    window && formatIntervals([window]),
    formatDuration(durationMinutes),
  );
  return (
    <Row isWrapping>
      <Text variant="caption" color="textMuted" style={styles.criteria}>
        {t('courts.nothingMatches', { criteria })}
      </Text>
      <SlotAlertButton clubId={clubId} search={search} />
    </Row>
  );
}

const styles = StyleSheet.create({ criteria: { flexGrow: 1, flexBasis: 120 } });
