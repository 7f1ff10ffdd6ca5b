import { type FormatKind, getFormatKind } from '@padel/core/domain/tournaments/formats.ts';
import type { TournamentFormat } from '@padel/core/domain/tournaments/setup.ts';
import { PlayerRows } from './details/PlayerRows';
import { RoundFacts } from './details/RoundFacts';
import { PlayerCountField, RoundRuleFields } from './form/RoundFields';
import { LiveView } from './live/LiveView';
import { RoundLiveCard } from './live/RoundLiveCard';
import { PhoneRounds } from './scoreboard/PhoneRounds';
import { TvRounds } from './scoreboard/TvRounds';
import { TeamRows } from './teams/entries/TeamRows';
import { TeamLiveCard } from './teams/live/TeamLiveCard';
import { TeamLiveView } from './teams/live/TeamLiveView';
import { PhoneDraw } from './teams/scoreboard/PhoneDraw';
import { TvDraw } from './teams/scoreboard/TvDraw';
import { TeamFacts } from './teams/TeamFacts';
import { TeamCountFields, TeamRuleFields } from './teams/TeamFields';

const ROUND_COMPONENTS = {
  SizeFields: PlayerCountField,
  PlayFields: RoundRuleFields,
  Facts: RoundFacts,
  EntryRows: PlayerRows,
  LiveCard: RoundLiveCard,
  LiveView,
  PhoneBoard: PhoneRounds,
  TvBoard: TvRounds,
};

const FORMAT_COMPONENTS: Readonly<Record<FormatKind, typeof ROUND_COMPONENTS>> = {
  rounds: ROUND_COMPONENTS,
  teams: {
    SizeFields: TeamCountFields,
    PlayFields: TeamRuleFields,
    Facts: TeamFacts,
    EntryRows: TeamRows,
    LiveCard: TeamLiveCard,
    LiveView: TeamLiveView,
    PhoneBoard: PhoneDraw,
    TvBoard: TvDraw,
  },
};

/** Returns the parts of the screens that differ by format. */
export function getFormatComponents(tournament: { format: TournamentFormat }) {
  return FORMAT_COMPONENTS[getFormatKind(tournament)];
}
