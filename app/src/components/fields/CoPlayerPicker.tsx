import type { UserSummary } from '@padel/core/contract/primitives.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { LIMITS } from '@padel/core/limits.ts';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { Avatar } from '../../ui/Avatar';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { CheckboxMark } from '../../ui/fields/CheckboxMark';
import { TextField } from '../../ui/fields/TextField';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';

/** A longer list is reached through the search field. */
const MAX_ROW_COUNT = 30;
const MIN_SEARCHABLE_COUNT = 10;

type Candidate = UserSummary & { sharedGameCount?: number };

type CoPlayerPickerProps = {
  value: readonly string[];
  onChange: (userIds: string[]) => void;
  maxCount: number;
  /** Those who already take part or are invited. */
  excludedIds: readonly string[];
  /** Offered even if they are not co-players. */
  formerPlayers?: readonly UserSummary[];
};

/** Chooses whom to invite among the people with whom the player has shared a game. */
export function CoPlayerPicker({
  value,
  onChange,
  maxCount,
  excludedIds,
  formerPlayers = [],
}: CoPlayerPickerProps) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const [searchText, setSearchText] = useState('');
  const query = useApiList(
    'GET /me/co-players',
    { query: { limit: LIMITS.pageSize } },
    { shouldLoadAll: true },
  );
  if (!query.data) return <QueryPlaceholder query={query} cardCount={2} />;

  const playersById = new Map<string, Candidate>(
    [...formerPlayers, ...query.data.items].map((player) => [player.id, player]),
  );
  const players = [...playersById.values()].filter(({ id }) => !excludedIds.includes(id));
  const names = formatDistinctNames(players.map(formatName));
  const rows = players
    .map((player, index) => ({ ...player, name: names[index] ?? '' }))
    .filter(({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase()))
    .filter(({ id }, index) => index < MAX_ROW_COUNT || value.includes(id));

  function renderRow({ name, sharedGameCount, ...player }: Candidate & { name: string }) {
    const isSelected = value.includes(player.id);
    return (
      <Touchable
        key={player.id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelected && value.length >= maxCount}
        onPress={() =>
          onChange(isSelected ? value.filter((id) => id !== player.id) : [...value, player.id])
        }
      >
        <ListRow
          label={name}
          description={
            sharedGameCount ? t('invitations.sharedGames', { count: sharedGameCount }) : undefined
          }
          isStrong
          leading={<Avatar user={player} />}
          trailing={<CheckboxMark isChecked={isSelected} />}
        />
      </Touchable>
    );
  }
  return (
    <Section title={t('invitations.coPlayers')}>
      {players.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          icon={Search}
          label={t('invitations.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {rows.length > 0 ? (
        <ListCard>{rows.map(renderRow)}</ListCard>
      ) : (
        <EmptyState
          icon={UsersRound}
          title={t('invitations.noCoPlayers')}
          message={t('invitations.noCoPlayersHint')}
        />
      )}
    </Section>
  );
}
