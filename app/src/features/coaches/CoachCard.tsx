import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { formatLanguages } from '../../components/fields/choices';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { CertifiedBadge } from './CertifiedBadge';
import { CoachPortrait } from './CoachPortrait';
import type { ListedCoach } from './useCoachSearch';

export function CoachCard({ coach }: { coach: ListedCoach }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName, formatDistance, formatDayAndTime } = useFormat();
  // Like the court search, it polls for the bookings that take a club's last free court.
  const freeTimes = useApiQuery(
    'GET /coaches/free-times',
    { query: coach.freeTimeQuery },
    { refreshIntervalMs: MINUTE_MS },
  ).data;
  const nextFreeAt = freeTimes?.items.find(({ id }) => id === coach.id)?.nextFreeAt;
  return (
    <Touchable onPress={() => navigation.navigate('Coach', { coachId: coach.id })}>
      <Card padding={4} gap={4} style={styles.card}>
        <CoachPortrait coach={coach} />
        <Stack gap={2} padding={8} isFlexible>
          <Row gap={0} columnGap={8} isWrapping>
            <Text variant="heading">{formatName(coach)}</Text>
            <CertifiedBadge />
          </Row>
          {coach.bioExcerpt ? (
            <Text variant="caption" numberOfLines={1}>
              {coach.bioExcerpt}
            </Text>
          ) : null}
          {coach.clubs.map((club) => (
            <Text key={club.id} variant="caption" color="textMuted">
              {joinDetails(club.name, formatDistance(club))}
            </Text>
          ))}
          <Text variant="caption" color="textMuted">
            {formatLanguages(coach.languages)}
          </Text>
          <Row gap={2} columnGap={8} isWrapping style={styles.footer}>
            {nextFreeAt ? (
              <StatusText
                color="success"
                icon={CalendarCheck}
                label={formatDayAndTime(nextFreeAt)}
              />
            ) : null}
            <Text variant="captionStrong" style={styles.price}>
              {t('coaches.fromPrice', { priceTetri: coach.minPriceTetri })}
            </Text>
          </Row>
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  footer: { marginTop: 'auto', paddingTop: 4 },
  price: { marginLeft: 'auto', textAlign: 'right' },
});
