import type { RecentMatch } from '@padel/core/contract/players.ts';
import type { Participant } from '@padel/core/contract/primitives.ts';
import { summarizeScore } from '@padel/core/domain/matchScore.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { AvatarStack } from '../../ui/AvatarStack';
import { Row, Section } from '../../ui/layout/Layout';
import { ListCard } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { joinNames, SHORT_NAME_LENGTH } from '../matches/useSeatNames';
import { RatingDelta } from '../ratings/RatingDelta';

const OUTCOME_COLORS = { win: 'success', loss: 'danger', draw: 'textMuted' } as const;

/** The server sends the score with the player's team first. */
function summarizeMatch({ score }: RecentMatch) {
  return summarizeScore(score, 0);
}

/** One bar per match, oldest first. A win is taller, so that color is not the only cue. */
function OutcomeBars({ matches }: { matches: readonly RecentMatch[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const outcomes = matches.map((match) => summarizeMatch(match).outcome).reverse();
  return (
    <Row>
      <Text variant="caption" color="textMuted">
        {t('players.winCount', { count: outcomes.filter((outcome) => outcome === 'win').length })}
      </Text>
      <Row aria-hidden gap={2} align="flex-end">
        {outcomes.map((outcome, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: outcome === 'win' ? 18 : 8,
                backgroundColor: colors[OUTCOME_COLORS[outcome]],
              },
            ]}
          />
        ))}
      </Row>
    </Row>
  );
}

function Side({ label, people, names }: { label: string; people: Participant[]; names: string[] }) {
  const styles = useStyles();
  return (
    <Row gap={4} style={styles.side}>
      <Text variant="caption" color="textMuted" style={styles.sideLabel}>
        {label}
      </Text>
      <AvatarStack people={people} size={26} />
      <Text variant="caption">{joinNames(names)}</Text>
    </Row>
  );
}

function RecentMatchRow({ match, hasDivider }: { match: RecentMatch; hasDivider: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDate, formatName } = useFormat();
  const { id, startsAt, matchType, ratingChange, partner, opponents } = match;
  const names = formatDistinctNames(
    opponents.concat(partner ?? []).map(formatName),
    SHORT_NAME_LENGTH,
  );
  const { outcome, score } = summarizeMatch(match);
  return (
    <Touchable
      onPress={() => navigation.navigate('Match', { matchId: id })}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <Row gap={0} columnGap={8} isWrapping>
        <Text variant="heading" style={styles.result}>
          <Text variant="heading" color={OUTCOME_COLORS[outcome]}>
            {t(`players.outcomes.${outcome}`)}
          </Text>
          {`  ${score}`}
        </Text>
        <Row>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              formatDate(startsAt, 'shortDayMonth'),
              matchType === 'friendly' && t('matches.types.friendly'),
            )}
          </Text>
          {ratingChange && <RatingDelta change={ratingChange} />}
        </Row>
      </Row>
      <Row gap={4} columnGap={8} isWrapping>
        {partner && <Side label={t('players.with')} people={[partner]} names={names.slice(-1)} />}
        <Side
          label={t('players.against')}
          people={opponents}
          names={names.slice(0, opponents.length)}
        />
      </Row>
    </Touchable>
  );
}

export function RecentMatchesSection({
  matches,
  emptyRow,
}: {
  matches: readonly RecentMatch[];
  emptyRow: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('players.recentMatches')}
      action={matches.length > 0 && <OutcomeBars matches={matches} />}
    >
      <ListCard>
        {matches.length === 0 && emptyRow}
        {matches.map((match, index) => (
          <RecentMatchRow key={match.id} match={match} hasDivider={index > 0} />
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { width: 7, borderRadius: RADIUS.round },
  row: { gap: 4, paddingHorizontal: 12, paddingVertical: 8 },
  result: { flexGrow: 1 },
  side: { maxWidth: '100%' },
  sideLabel: { flexShrink: 0 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
