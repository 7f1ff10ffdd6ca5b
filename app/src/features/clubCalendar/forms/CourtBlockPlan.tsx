import type {
  CalendarEntry,
  Displacement,
  TournamentImpact,
} from '@padel/core/contract/clubCalendar.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { formatEntryTitle } from '../../../components/texts/calendarEntryText';
import { Notice } from '../../../ui/feedback/Notice';
import { CheckboxMark } from '../../../ui/fields/CheckboxMark';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useExpandableList } from '../../../ui/layout/useExpandableList';
import { StatusText } from '../../../ui/StatusText';
import { Touchable } from '../../../ui/Touchable';
import { useFormat } from '../../../ui/useFormat';
import { DisplacementRow } from '../details/DisplacementRow';
import type { useCourtBlockPlan } from './useCourtBlockPlan';

function TournamentNotice({
  title,
  startsAt,
  isCancelled,
  lostCourtNames,
  reductionTetri,
}: TournamentImpact) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const courtNames = lostCourtNames.join(', ');
  return (
    <Notice
      tone={isCancelled ? 'danger' : 'warning'}
      icon={TriangleAlert}
      title={joinDetails(title || t('calendar.tournament.title'), formatDayAndTime(startsAt))}
      message={
        isCancelled
          ? t('blockPlan.tournamentCancelled', { courtNames })
          : t(`blockPlan.tournamentReduced${reductionTetri > 0 ? 'WithReduction' : ''}`, {
              replace: { courtNames, reductionTetri },
            })
      }
    />
  );
}

/** With `onToggleMove` the row is a checkbox for the game's move. */
function PlannedRow({
  displacement,
  onToggleMove,
}: {
  displacement: Displacement;
  onToggleMove?: () => void;
}) {
  if (!onToggleMove) return <DisplacementRow displacement={displacement} isPlanned />;
  const isMoved = displacement.outcome === 'moved';
  return (
    <Touchable role="checkbox" aria-checked={isMoved} onPress={onToggleMove}>
      <DisplacementRow
        displacement={displacement}
        isPlanned
        trailing={<CheckboxMark isChecked={isMoved} />}
      />
    </Touchable>
  );
}

function StartedRow({ entry }: { entry: CalendarEntry }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <ListRow
      label={formatEntryTitle(t, entry)}
      isStrong
      description={joinDetails(formatDay(entry.startsAt), formatTimeRange(entry))}
      badge={<StatusText icon={Clock} color="textMuted" label={t('blockPlan.started')} />}
    />
  );
}

export function CourtBlockPlan({ plan }: { plan: ReturnType<typeof useCourtBlockPlan> }) {
  const { t } = useTranslation();
  const { displacements, startedEntries, tournaments, movableIds, movesField, toggleMove } = plan;
  const { shownItems, showMoreButton } = useExpandableList(displacements);
  if (displacements.length + startedEntries.length === 0) return null;
  return (
    <Section title={t('blockPlan.title')}>
      {tournaments.map((tournament) => (
        <TournamentNotice key={tournament.id} {...tournament} />
      ))}
      <ListCard role="group" aria-label={t('blockPlan.title')}>
        {movableIds.length > 0 && <SwitchRow {...movesField} label={t('blockPlan.moveGames')} />}
        {shownItems.map((displacement) => {
          const { id } = displacement.entry;
          const isChoice = movesField.value && movableIds.includes(id);
          return (
            <PlannedRow
              key={id}
              displacement={displacement}
              onToggleMove={isChoice ? () => toggleMove(id) : undefined}
            />
          );
        })}
        {showMoreButton}
        {startedEntries.map((entry) => (
          <StartedRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}
