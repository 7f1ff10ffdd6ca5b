import type { Rating } from '@padel/core/contract/profiles.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

type RatingCardProps = { rating: Rating; rankText?: string; children?: ReactNode };

export function RatingCard({ rating, rankText, children }: RatingCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card style={{ backgroundColor: colors.ink, borderWidth: 0 }}>
      <Row>
        <Stack gap={0}>
          <Text variant="bodyStrong" color="onInk">
            {t(`sports.${rating.sport}`)}
          </Text>
          <Text variant="display" color="accent">
            {formatRating(rating.ratingMilli)}
          </Text>
        </Stack>
        <Stack gap={4} align="flex-end" isFlexible>
          {rating.isVerified ? (
            <Badge tone="accent" icon={BadgeCheck} label={t('profile.verified')} />
          ) : (
            <Badge tone="neutral" label={t('profile.notVerified')} />
          )}
          {rankText ? (
            <Text variant="captionStrong" color="onInk">
              {rankText}
            </Text>
          ) : null}
          <Text variant="caption" color="onInk">
            {t('profile.reliability', { percent: rating.reliability })}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
