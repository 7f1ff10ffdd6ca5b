import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, PaletteContext, RADIUS, useIsCompact } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { Court } from '../Court';
import { CourtSeat } from '../CourtSeat';
import { formatItemTitle, formatItemVenue } from './agendaText';
import { type AgendaSummary, useItemUpdates } from './useAgenda';

const SEAT_SIZE = 28;

function MatchCourt({ item: { capacity, people, bookingId } }: { item: AgendaItem }) {
  const styles = useStyles();

  function renderSeat(seatIndex: number) {
    const person = people.find((candidate) => candidate.seatIndex === seatIndex);
    return (
      <View style={styles.seat}>
        {person ? (
          <Avatar user={person} size={SEAT_SIZE} />
        ) : (
          <CourtSeat seat={undefined} size={SEAT_SIZE} />
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.court}>
      <PaletteContext value="default">
        <Court
          seatCount={capacity?.maxPlayers === 2 ? 2 : 4}
          isBooked={Boolean(bookingId)}
          renderSeat={renderSeat}
        />
      </PaletteContext>
    </View>
  );
}

function NextItem({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { formatDayAndTime } = useFormat();
  const hasStarted = Date.parse(item.startsAt) <= useNow();
  useItemUpdates(item);
  return (
    <Row style={styles.item}>
      <Stack gap={0} isFlexible>
        <Text variant="captionStrong" color="textMuted">
          {joinDetails(t(hasStarted ? 'agenda.now' : 'agenda.next'), formatItemTitle(t, item))}
        </Text>
        <Text variant="title" style={styles.time}>
          {formatDayAndTime(item.startsAt)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatItemVenue(t, item)}
        </Text>
      </Stack>
      {item.kind === 'match' && !isCompact && <MatchCourt item={item} />}
    </Row>
  );
}

/** The user's next item and the number of pending actions. It opens the agenda. */
export function NextItemCard({ nextItem, pendingCount }: AgendaSummary) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (!nextItem && pendingCount === 0) return null;
  return (
    <PaletteContext value="court">
      <Touchable onPress={() => navigation.navigate('Agenda')} style={styles.button}>
        <Card gap={0} padding={0} style={styles.card}>
          {nextItem && <NextItem item={nextItem} />}
          <Row style={styles.footer}>
            <Icon icon={CalendarDays} size={18} />
            <Text variant="bodyStrong" style={styles.title}>
              {t('agenda.title')}
            </Text>
            {pendingCount > 0 && (
              <>
                <Text variant="captionStrong" color="onAccent" isCentered style={styles.count}>
                  {pendingCount}
                </Text>
                <Text variant="captionStrong">{t('agenda.toAnswer')}</Text>
              </>
            )}
            <Icon icon={ChevronRight} size={18} />
          </Row>
        </Card>
      </Touchable>
    </PaletteContext>
  );
}

const useStyles = createStyles((colors) => ({
  button: { marginHorizontal: 16, marginBottom: 12 },
  card: { borderWidth: 0 },
  item: { minHeight: 108, paddingVertical: 8, paddingLeft: 16, paddingRight: 8 },
  time: { fontSize: 24, lineHeight: 34 },
  court: { width: 112, height: 92 },
  seat: { height: 40, justifyContent: 'center' },
  footer: { minHeight: 42, paddingLeft: 16, paddingRight: 12, backgroundColor: colors.courtDark },
  title: { flexGrow: 1, flexShrink: 0 },
  count: { minWidth: 22, padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
