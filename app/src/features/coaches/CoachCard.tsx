import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { CertifiedBadge } from './CertifiedBadge';
import { CoachPortrait } from './CoachPortrait';
import type { ListedCoach } from './useCoachSearch';

export function CoachCard({ coach }: { coach: ListedCoach }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName, formatDistance } = useFormat();
  return (
    <Touchable onPress={() => navigation.navigate('Coach', { coachId: coach.id })}>
      <Card padding={4} gap={4} style={styles.card}>
        <CoachPortrait coach={coach} />
        <Stack gap={2} padding={8} isFlexible>
          <Row gap={0} columnGap={8} isWrapping>
            <Text variant="heading">{formatName(coach)}</Text>
            <CertifiedBadge />
          </Row>
          {coach.clubs.map((club) => (
            <Text key={club.id} variant="caption" color="textMuted">
              {joinDetails(club.name, formatDistance(club))}
            </Text>
          ))}
          <Text variant="bodyStrong" style={styles.price}>
            {t('coaches.fromPrice', { priceTetri: coach.minPriceTetri })}
          </Text>
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  price: { marginTop: 'auto', textAlign: 'right' },
});
