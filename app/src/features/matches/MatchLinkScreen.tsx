import { formatMatchStatus } from '@padel/core/i18n/eventTexts.ts';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { Court } from '../../components/Court';
import { CourtSeat } from '../../components/CourtSeat';
import { DirectionsRow } from '../../components/DirectionsRow';
import { Icon } from '../../ui/Icon';
import { Card, Stack } from '../../ui/layout/Layout';
import { DetailRow, ListCard } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Heading, Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { MatchCover } from './MatchCover';

const SEAT_SIZE = 52;

/** What a match's link shows before sign-in. */
export function MatchLinkScreen({ matchId, onSignIn }: { matchId: string; onSignIn: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormat();
  const query = useApiQuery('GET /matches/:matchId/preview', { params: { matchId } });
  if (!query.data) return <PlaceholderScreen title={t('matches.match')} query={query} />;

  const { status, seatCount, freeSeatIndexes, shareTetri } = query.data;

  function renderSeat(seatIndex: number) {
    const isFree = freeSeatIndexes.includes(seatIndex);
    return (
      <Stack gap={4} padding={12} align="center">
        {isFree ? (
          <CourtSeat seat={undefined} size={SEAT_SIZE} />
        ) : (
          <View style={styles.takenSeat}>
            <Icon icon={UserRound} color="onCourt" size={26} />
          </View>
        )}
        <Text variant="captionStrong">{t(isFree ? 'matches.freeSeat' : 'matches.takenSeat')}</Text>
      </Stack>
    );
  }
  return (
    <Screen
      title={t('matches.match')}
      cover={
        <MatchCover match={query.data}>
          <Court seatCount={seatCount} isBooked={shareTetri !== null} renderSeat={renderSeat} />
        </MatchCover>
      }
      footer={
        <PrimaryAction
          label={t(status === 'open' ? 'matches.signInToJoin' : 'auth.signIn')}
          onPress={onSignIn}
        />
      }
    >
      <Card gap={8}>
        <Heading>{formatMatchStatus(t, query.data)}</Heading>
        {shareTetri !== null && status !== 'cancelled' && (
          <DetailRow label={t('matches.courtShare')} value={formatPrice(shareTetri)} />
        )}
        <Text variant="caption" color="textMuted">
          {t('matches.signInHint')}
        </Text>
      </Card>
      <ListCard>
        <DirectionsRow club={query.data.club} />
      </ListCard>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  takenSeat: {
    width: SEAT_SIZE,
    height: SEAT_SIZE,
    marginVertical: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.courtDark,
  },
}));
