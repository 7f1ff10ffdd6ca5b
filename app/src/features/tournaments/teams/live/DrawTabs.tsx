import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../../ui/fields/Tabs';
import type { DrawView } from '../useDrawView';
import { Bracket } from './Bracket';
import { GameList } from './GameList';
import { GroupTables } from './GroupTables';
import type { GamePressBinder } from './TeamGameCard';

type Tab = 'groups' | 'bracket' | 'games';

/** Returns the tables until they are complete, and then the bracket if there is one. */
export function getCurrentPhase({ draw }: DrawView): 'groups' | 'bracket' {
  const hasBracket = draw.teamGames.some(({ stage }) => stage === 'final');
  return hasBracket && draw.tables.every(({ isComplete }) => isComplete) ? 'bracket' : 'groups';
}

type DrawTabsProps = {
  view: DrawView;
  /** Shown until the viewer chooses a tab. By default, the current phase. */
  defaultTab?: Tab;
  bindGamePress?: GamePressBinder;
};

export function DrawTabs({ defaultTab, ...props }: DrawTabsProps) {
  const { t } = useTranslation();
  const [chosenTab, setChosenTab] = useState<Tab>();
  const { tables, teamGames } = props.view.draw;
  const tab = chosenTab ?? defaultTab ?? getCurrentPhase(props.view);
  const tabs: Tab[] = ['games'];
  if (teamGames.some(({ stage }) => stage === 'final')) tabs.unshift('bracket');
  if (tables.length > 0) tabs.unshift('groups');
  return (
    <>
      <Tabs
        label={t('tournaments.tournament')}
        options={tabs.map((value) => ({ value, label: t(`teams.tabs.${value}`) }))}
        value={tab}
        onChange={setChosenTab}
      />
      {tab === 'groups' && <GroupTables view={props.view} />}
      {tab === 'bracket' && <Bracket {...props} />}
      {tab === 'games' && <GameList {...props} />}
    </>
  );
}
