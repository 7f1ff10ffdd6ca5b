import type { CoachListItem } from '@padel/core/contract/coachViews.ts';
import { formatLanguages } from '../../components/fields/choices';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { CertifiedBadge } from './CertifiedBadge';
import { CoachPortrait } from './CoachPortrait';

type CoachHeaderProps = {
  coach: Omit<CoachListItem, 'bioExcerpt' | 'clubIds' | 'minPriceTetri'>;
  subtitle: string;
};

export function CoachHeader({ coach, subtitle }: CoachHeaderProps) {
  const { formatName } = useFormat();
  return (
    <Row gap={12}>
      <CoachPortrait coach={coach} />
      <Stack gap={2} isFlexible>
        <Text variant="title">{formatName(coach)}</Text>
        <Text color="textMuted">{subtitle}</Text>
        <Text variant="caption" color="textMuted">
          {formatLanguages(coach.languages)}
        </Text>
        <CertifiedBadge />
      </Stack>
    </Row>
  );
}
