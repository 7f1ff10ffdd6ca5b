import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Avatar } from '../../ui/Avatar';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { CertifiedBadge } from './CertifiedBadge';
import type { ListedCoach } from './useCoachSearch';

export function CoachCard({ coach }: { coach: ListedCoach }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName, formatDistance } = useFormat();
  return (
    <Touchable onPress={() => navigation.navigate('Coach', { coachId: coach.id })}>
      <Card padding={12}>
        <Row gap={12}>
          <Avatar user={coach} size={60} />
          <Stack gap={2} isFlexible>
            <Text variant="heading">{formatName(coach)}</Text>
            {coach.clubs.map((club) => (
              <Text key={club.id} variant="caption" color="textMuted">
                {joinDetails(club.name, formatDistance(club))}
              </Text>
            ))}
          </Stack>
        </Row>
        <Row justify="space-between" isWrapping>
          <CertifiedBadge />
          <Text variant="bodyStrong" color="primary">
            {t('coaches.fromPrice', { priceTetri: coach.minPriceTetri })}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}
