import type { Match } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
import type { MatchScore } from '@padel/core/domain/matchScore.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../../state/session';
import { Notice } from '../../../ui/feedback/Notice';
import { Icon } from '../../../ui/Icon';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { Touchable } from '../../../ui/Touchable';
import { formatRatingTransition, RatingDelta } from '../../ratings/RatingDelta';
import { useSeatNames } from '../useSeatNames';
import { RatingCalculation } from './RatingCalculation';

/** Every player's rating change. A row expands to its calculation, and the viewer's starts expanded. */
export function RatingExplanation({
  match: { seats, matchType },
  score,
}: {
  match: Match;
  score: MatchScore;
}) {
  const { t } = useTranslation();
  const { getName } = useSeatNames(seats);
  const ownSeat = findPlayerSeat(seats, useUserId());
  const [expandedIndex, setExpandedIndex] = useState(ownSeat?.seatIndex);
  const rows = seats.flatMap(({ ratingChange, ...seat }) =>
    ratingChange ? { ...seat, change: ratingChange } : [],
  );
  if (rows.length === 0)
    return (
      <Notice
        tone="neutral"
        message={t(matchType === 'friendly' ? 'explanation.friendly' : 'explanation.draw')}
      />
    );

  const ratingsMilli = rows.map(({ change }) => change.beforeMilli);
  return (
    <Section title={t('explanation.title')}>
      <ListCard>
        {rows.map(({ seatIndex, change, occupantId }) => {
          const isExpanded = seatIndex === expandedIndex;
          return (
            <Fragment key={seatIndex}>
              <Touchable
                aria-expanded={isExpanded}
                onPress={() => setExpandedIndex(isExpanded ? undefined : seatIndex)}
              >
                <ListRow
                  label={getName(occupantId)}
                  description={formatRatingTransition(change)}
                  isStrong
                  trailing={
                    <>
                      <RatingDelta change={change} />
                      <Icon
                        icon={isExpanded ? ChevronUp : ChevronDown}
                        color="textMuted"
                        size={18}
                      />
                    </>
                  }
                />
              </Touchable>
              {isExpanded && (
                <RatingCalculation
                  seatIndex={seatIndex}
                  change={change}
                  ratingsMilli={ratingsMilli}
                  score={score}
                />
              )}
            </Fragment>
          );
        })}
      </ListCard>
    </Section>
  );
}
