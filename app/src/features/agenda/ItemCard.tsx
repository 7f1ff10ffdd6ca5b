import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import { getDefaultSeatCount } from '@padel/core/domain/matches.ts';
import { summarizeScore } from '@padel/core/domain/matchScore.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatItemTitle, formatItemVenue } from '../../components/agenda/agendaText';
import { useItemOpener } from '../../components/agenda/useAgenda';
import { useIsOnline } from '../../state/connection';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';
import { AvatarStack } from '../../ui/AvatarStack';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { PaletteContext, useIsCompact } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { useBookingMatch } from '../matches/useBookingMatch';
import { BalanceBadge, OrderStatusBadge } from '../orders/OrderBadges';
import { getDisplayedStatus } from '../orders/orderStatus';

type ItemProps = { item: AgendaItem };

const AVATAR_SIZE = 32;
const MAX_AVATAR_COUNT = 3;
const COACHING_STYLE = { icon: GraduationCap, color: 'lesson' } as const;
const KIND_STYLES = {
  booking: { icon: LayoutGrid, color: 'primary' },
  match: { icon: UsersRound, color: 'primary' },
  tournament: { icon: Trophy, color: 'success' },
  lesson: COACHING_STYLE,
  class: COACHING_STYLE,
  enrollment: COACHING_STYLE,
} as const;
const OUTCOME_TONES = { win: 'success', loss: 'danger', draw: 'neutral' } as const;

/** Shows a status or a role that is not the default, the result and the balance. */
function ItemBadges({ item }: ItemProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { kind, role, score, people } = item;
  const isSeated = kind === 'match' && people.some((person) => person.userId === userId);
  const status = getDisplayedStatus(item);
  const result = score && summarizeScore(score, 0);
  return (
    <PaletteContext value="default">
      <Row gap={4} isWrapping>
        {status !== 'confirmed' && status !== 'completed' && <OrderStatusBadge status={status} />}
        {role === 'coach' && <Badge tone="lesson" label={t('agenda.teaching')} />}
        {role === 'waitlisted' && (
          <Badge tone="warning" label={t('tournaments.roles.waitlisted')} />
        )}
        {role === 'organiser' && !isSeated && (
          <Badge tone="neutral" label={t('tournaments.roles.organiser')} />
        )}
        {result && (
          <Badge tone={OUTCOME_TONES[result.outcome]} label={t('results.summary', result)} />
        )}
        <BalanceBadge order={item} />
      </Row>
    </PaletteContext>
  );
}

function People({ item: { kind, people, capacity } }: ItemProps) {
  const userId = useUserId();
  const totalCount = capacity?.playerCount ?? people.length;
  if (totalCount <= MAX_AVATAR_COUNT) return <AvatarStack people={people} size={AVATAR_SIZE} />;
  const others = people.filter((person) => person.userId !== userId);
  return kind === 'match' ? (
    <AvatarStack people={others} size={AVATAR_SIZE} />
  ) : (
    <AvatarStack
      people={people.slice(0, MAX_AVATAR_COUNT - 1)}
      totalCount={totalCount}
      size={AVATAR_SIZE}
    />
  );
}

/** Makes a private match on a booking. The booking's own screen handles every other case. */
function InviteButton({ item }: ItemProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sport } = item;
  const { unbookedMatch, refusal, isPending, createPrivateMatch } = useBookingMatch({
    ...item,
    court: { sport },
  });
  if (unbookedMatch || refusal) return null;
  return (
    <PaletteContext value="default">
      <Button
        variant="subtle"
        label={t('invitations.invite')}
        isDisabled={!isOnline}
        isPending={isPending}
        onPress={() => createPrivateMatch({ seatCount: getDefaultSeatCount(sport) })}
      />
    </PaletteContext>
  );
}

export function ItemCard({ item, isNext }: ItemProps & { isNext: boolean }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange, formatNight } = useFormat();
  const openItem = useItemOpener();
  const isCompact = useIsCompact();
  const { kind, status, startsAt, people } = item;
  const hasStarted = Date.parse(startsAt) <= useNow();
  const { icon, color } = KIND_STYLES[kind];
  return (
    <Card gap={8} padding={12} isFlexible style={!isCompact && styles.horizontal}>
      <Touchable onPress={() => openItem(item)} style={[styles.horizontal, styles.button]}>
        <Stack gap={2} isFlexible>
          <Stack role="group" aria-label={formatDayAndTimeRange(item)}>
            <Text variant="heading">{formatTimeRange(item)}</Text>
          </Stack>
          <StatusText
            icon={icon}
            color={isNext ? 'text' : color}
            label={formatItemTitle(t, item)}
          />
          <Text variant="caption" color="textMuted">
            {joinDetails(formatNight(startsAt), formatItemVenue(t, item))}
          </Text>
          <ItemBadges item={item} />
        </Stack>
        {people.length > 0 && !isCompact && <People item={item} />}
      </Touchable>
      {kind === 'booking' && status === 'confirmed' && !hasStarted && <InviteButton item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  button: { flexGrow: 1, flexShrink: 1, gap: 8, margin: -8, padding: 8 },
});
