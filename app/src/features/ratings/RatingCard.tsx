import type { Rating } from '@padel/core/contract/profiles.ts';
import { getLevelName } from '@padel/core/domain/ratingScale.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { createStyles, PaletteContext } from '../../ui/theme';

type Figure = { value: string; label: string };

type RatingCardProps = {
  rating: Rating | null | undefined;
  /** The first row of the card, usually the sport's `Tabs`. */
  header?: ReactNode;
  chart?: ReactNode;
  rank?: Figure;
  /** Replaces the number of rated matches. */
  winRate?: Figure;
};

function RatingFigures({ rating, chart, rank, winRate }: RatingCardProps & { rating: Rating }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const figures = [
    winRate ?? { value: String(rating.ratedMatchCount), label: t('profile.ratedMatches') },
    ...(rank ? [rank] : []),
    { value: `${rating.reliability}%`, label: t('profile.reliability') },
  ];
  return (
    <>
      <Row gap={16}>
        <View style={styles.rating}>
          <Text variant="display" color="accent" maxFontSizeMultiplier={1.25}>
            {formatRating(rating.ratingMilli)}
          </Text>
          <Text variant="bodyStrong">
            {t(`players.levels.${getLevelName(rating.ratingMilli)}`)}
          </Text>
          {rating.isVerified ? (
            <StatusText color="text" icon={BadgeCheck} label={t('profile.verified')} />
          ) : (
            <StatusText color="textMuted" label={t('profile.notVerified')} />
          )}
        </View>
        <Stack isFlexible>{chart}</Stack>
      </Row>
      <Row align="flex-start" isWrapping style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View key={label} style={styles.figure}>
            <Text variant="title">{value}</Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
}

export function RatingCard({ rating, header, ...figures }: RatingCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PaletteContext value="ink">
      <Card style={styles.card}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {rating ? (
          <RatingFigures {...figures} rating={rating} />
        ) : (
          <Text color="textMuted">{t('profile.noRating')}</Text>
        )}
      </Card>
    </PaletteContext>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: 0 },
  header: { marginTop: -12 },
  rating: { minWidth: 104, maxWidth: '60%' },
  figures: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  figure: { flexGrow: 1 },
}));
