import { parseEnum, SPORTS } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Avatar } from '../../ui/Avatar';
import { Row, Stack } from '../../ui/layout/Layout';
import { ListRow } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Heading, Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { PlayerSafetyActions } from '../moderation/PlayerSafetyActions';
import { TournamentResultsSection } from '../tournaments/TournamentResultsSection';
import { BestPartnersSection } from './BestPartnersSection';
import { InvitePlayerAction } from './InvitePlayerAction';
import { RatingLinks } from './RatingLinks';
import { RatingOverview } from './RatingOverview';
import { RecentMatchesSection } from './RecentMatchesSection';
import { SharedRecordSection } from './SharedRecordSection';
import { useCityName } from './useCityName';

export function PlayerScreen({ userId, sport }: ScreenProps<'Player'>) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const updateParams = useParamsUpdater<ScreenProps<'Player'>>();
  const isOwnProfile = useUserId() === userId;
  const query = useApiQuery('GET /players/:userId', {
    params: { userId },
    query: { sport: parseEnum(SPORTS, sport) },
  });
  const profile = query.data;
  const cityName = useCityName(profile?.cityId);
  if (!profile) return <PlaceholderScreen title={t('players.player')} query={query} />;
  return (
    <Screen
      title={t('players.player')}
      footer={!isOwnProfile && <InvitePlayerAction inviteeId={userId} />}
    >
      <Row gap={12}>
        <Avatar user={profile} size={64} />
        <Stack gap={0} isFlexible>
          <Heading variant="title">{formatName(profile)}</Heading>
          <Text color="textMuted">{cityName}</Text>
        </Stack>
      </Row>
      <RatingOverview
        sport={profile.sport}
        onSportChange={(value) => updateParams({ sport: value })}
        rating={profile.rating}
        profile={profile}
      />
      <SharedRecordSection records={profile.callerRecords} />
      <BestPartnersSection profile={profile} />
      <RecentMatchesSection
        matches={profile.recentMatches}
        emptyRow={<ListRow color="textMuted" label={t('players.noMatches')} />}
      />
      {profile.rating && <RatingLinks profile={profile} />}
      <TournamentResultsSection userId={userId} />
      {!isOwnProfile && <PlayerSafetyActions userId={userId} />}
    </Screen>
  );
}
