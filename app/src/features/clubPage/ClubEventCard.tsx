import type { ClubEvent } from '@padel/core/contract/clubPage.ts';
import { formatLevelRange } from '@padel/core/i18n/eventTexts.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { CapacityBar } from '../../ui/CapacityBar';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';

const KIND_STYLES = {
  match: { icon: UsersRound, color: 'primary' },
  tournament: { icon: Trophy, color: 'success' },
  class: { icon: GraduationCap, color: 'lesson' },
} as const;

export function ClubEventCard({ event }: { event: ClubEvent }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNight, formatPrice } = useFormat();
  const { id, kind, matchType, format, playerCount, maxPlayers } = event;
  const name =
    event.title ||
    joinDetails(
      matchType && t(`linkPreviews.matchNames.${matchType}`),
      format && t(`tournaments.formats.${format}`),
    );

  function openEvent() {
    if (!id) return navigation.navigate('SignIn');
    if (kind === 'match') return navigation.navigate('Match', { matchId: id });
    if (kind === 'class') return navigation.navigate('Class', { classId: id });
    return navigation.navigate('Tournament', { tournamentId: id });
  }
  return (
    <Touchable onPress={openEvent}>
      <Card gap={2} padding={12}>
        <Row justify="space-between">
          <Text variant="heading">{formatTimeRange(event)}</Text>
          {event.priceTetri ? (
            <Text variant="bodyStrong">{formatPrice(event.priceTetri)}</Text>
          ) : null}
        </Row>
        <StatusText {...KIND_STYLES[kind]} label={name} />
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatNight(event.startsAt),
            event.coach?.displayName,
            t(`sports.${event.sport}`),
            formatLevelRange(t, event),
          )}
        </Text>
        <Row>
          <Stack isFlexible>
            <CapacityBar
              value={playerCount}
              max={maxPlayers}
              color={KIND_STYLES[kind].color}
              isSegmented={kind === 'match'}
            />
          </Stack>
          <Text variant="captionStrong">
            {playerCount < maxPlayers
              ? t('classes.spotsLeft', { count: maxPlayers - playerCount })
              : t('classes.full')}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}
