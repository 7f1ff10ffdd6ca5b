import { TEAM_INDEXES, type TeamIndex } from '@padel/core/domain/matches.ts';
import {
  allowsTieBreak,
  FINAL_SET_SCORES,
  formatSet,
  MAX_TIE_BREAK_POINTS,
  orientSet,
  SET_TARGET_GAMES,
  type SetScore,
  TIE_BREAK_TARGET_POINTS,
} from '@padel/core/domain/matchScore.ts';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ChipField } from '../../ui/fields/Chip';
import { Field } from '../../ui/fields/Field';
import { Stepper } from '../../ui/fields/Stepper';
import { Row, Section, Stack } from '../../ui/layout/Layout';
import { Tile } from '../../ui/Tile';

type SetKind = 'regular' | 'tieBreak' | 'unfinished';
export type DraftSet = Readonly<{ kind: SetKind; score: SetScore }>;

const INITIAL_SCORES: Record<SetKind, SetScore> = {
  regular: [6, 4],
  tieBreak: [10, 8],
  unfinished: [3, 2],
};

export function createDraftSet(kind: SetKind, winnerIndex: TeamIndex): DraftSet {
  return { kind, score: orientSet(INITIAL_SCORES[kind], winnerIndex) };
}

/** `score` must be that of a finished set. */
export function toDraftSet(score: SetScore): DraftSet {
  return { kind: Math.max(...score) >= TIE_BREAK_TARGET_POINTS ? 'tieBreak' : 'regular', score };
}

export function getWinnerIndex([gamesA, gamesB]: SetScore): TeamIndex {
  return gamesA >= gamesB ? 0 : 1;
}

type ScoreInputProps = {
  teamNames: readonly [string, string];
  value: SetScore;
  onChange: (score: SetScore) => void;
};

/** Gives the higher score of `value` to the chosen team. */
export function WinnerField({ teamNames, value, onChange }: ScoreInputProps) {
  const { t } = useTranslation();
  const winnerIndex = getWinnerIndex(value);
  const winnerScore = orientSet(value, winnerIndex);
  return (
    <Field label={t('results.wonBy')}>
      <Row role="radiogroup" aria-label={t('results.wonBy')} align="stretch">
        {TEAM_INDEXES.map((teamIndex) => (
          <Tile
            key={teamIndex}
            title={teamNames[teamIndex]}
            isSelected={teamIndex === winnerIndex}
            onPress={() => onChange(orientSet(winnerScore, teamIndex))}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Two taps, the winner and the games, give any score that ends a regular set and no other. */
function FinalScoreInput({ teamNames, value, onChange }: ScoreInputProps) {
  const { t } = useTranslation();
  const winnerIndex = getWinnerIndex(value);
  const winnerScore = orientSet(value, winnerIndex);
  return (
    <>
      <WinnerField teamNames={teamNames} value={value} onChange={onChange} />
      <Field label={t('results.games')}>
        <Row role="radiogroup" aria-label={t('results.games')} gap={2}>
          {FINAL_SET_SCORES.map((score) => (
            <Tile
              key={formatSet(score)}
              title={formatSet(score)}
              isSelected={formatSet(score) === formatSet(winnerScore)}
              onPress={() => onChange(orientSet(score, winnerIndex))}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

function SteppedScoreInput({ teamNames, value, onChange, max }: ScoreInputProps & { max: number }) {
  return (
    <Row gap={16} align="flex-end">
      {TEAM_INDEXES.map((teamIndex) => {
        const [games, opponentGames] = orientSet(value, teamIndex);
        return (
          <Stack key={teamIndex} isFlexible>
            <Stepper
              label={teamNames[teamIndex]}
              min={0}
              max={max}
              value={games}
              onChange={(newGames) => onChange(orientSet([newGames, opponentGames], teamIndex))}
            />
          </Stack>
        );
      })}
    </Row>
  );
}

type SetEditorProps = Pick<ScoreInputProps, 'teamNames'> & {
  setIndex: number;
  value: DraftSet;
  onChange: (set: DraftSet) => void;
  /** Given for the last of several sets, which alone can be removed or left unfinished. */
  onRemove?: () => void;
};

export function SetEditor({ setIndex, teamNames, value, onChange, onRemove }: SetEditorProps) {
  const { t } = useTranslation();
  const title = t('results.set', { number: setIndex + 1 });
  const kinds: SetKind[] = allowsTieBreak(setIndex) ? ['regular', 'tieBreak'] : ['regular'];
  if (onRemove) kinds.push('unfinished');
  const inputProps = {
    teamNames,
    value: value.score,
    onChange: (score: SetScore) => onChange({ ...value, score }),
  };
  return (
    <Stack role="group" aria-label={title}>
      <Section
        title={title}
        action={
          onRemove && <Button variant="plain" label={t('common.remove')} onPress={onRemove} />
        }
      >
        {value.kind === 'regular' ? (
          <FinalScoreInput {...inputProps} />
        ) : (
          <SteppedScoreInput
            {...inputProps}
            max={allowsTieBreak(setIndex) ? MAX_TIE_BREAK_POINTS : SET_TARGET_GAMES}
          />
        )}
        {kinds.length > 1 && (
          <ChipField
            label={t('results.setKind')}
            options={kinds.map((kind) => ({ value: kind, label: t(`results.setKinds.${kind}`) }))}
            value={value.kind}
            onChange={(kind) =>
              kind !== value.kind && onChange(createDraftSet(kind, getWinnerIndex(value.score)))
            }
          />
        )}
      </Section>
    </Stack>
  );
}
