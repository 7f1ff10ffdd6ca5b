import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { rankTeams } from '@padel/core/domain/tournaments/teams/rankTeams.ts';
import { isDecided } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../ui/Icon';
import { Card, Row } from '../../../../ui/layout/Layout';
import { PaletteContext } from '../../../../ui/theme';
import { TvNames } from '../../scoreboard/TvNames';
import { TV_NAME_LENGTH, tvText } from '../../scoreboard/tvStyles';
import { getCurrentPhase } from '../live/DrawTabs';
import { type DrawView, useDrawView } from '../useDrawView';
import { TvBracket } from './TvBracket';
import { TvFit } from './TvFit';
import { TvGroups } from './TvGroups';

const TEAM_CARD_WIDTH = 600;
const GAP = 12;

function TvChampion({ view }: { view: DrawView }) {
  const { t } = useTranslation();
  const [winner] = rankTeams(view.draw);
  return (
    <PaletteContext value="ink">
      <Card role="group" aria-label={t('tournaments.live.firstPlace')} padding={8}>
        <Row gap={16}>
          <Icon icon={Trophy} color="accent" size={40} />
          <TvNames
            names={view.formatTeam(winner?.seed ?? null)}
            color="accent"
            textStyle={tvText.strong}
          />
        </Row>
      </Card>
    </PaletteContext>
  );
}

function TvTeams({ view }: { view: DrawView }) {
  return (
    <TvFit width={3 * TEAM_CARD_WIDTH + 2 * GAP}>
      <Row gap={GAP} isWrapping>
        {view.draw.teams.map(({ id, seed }) => (
          <Card key={id} padding={12} style={{ width: TEAM_CARD_WIDTH }}>
            <Row>
              <TvNames names={view.formatTeam(seed)} />
            </Row>
          </Card>
        ))}
      </Row>
    </TvFit>
  );
}

/** The teams until the start, then the group tables, then the bracket. */
export function TvDraw({ scoreboard }: { scoreboard: Scoreboard }) {
  const view = useDrawView(scoreboard, { maxNameLength: TV_NAME_LENGTH });
  const { teamGames } = view.draw;
  if (teamGames.length === 0) return <TvTeams view={view} />;
  const Board = getCurrentPhase(view) === 'bracket' ? TvBracket : TvGroups;
  return <Board view={view} header={teamGames.every(isDecided) && <TvChampion view={view} />} />;
}
