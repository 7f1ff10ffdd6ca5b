import type { Tournament, TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { FORMAT_RULES } from '@padel/core/domain/tournaments/formats.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { RedrawNotice } from '../live/RedrawNotice';
import { useEntryNames } from '../useEntryNames';
import { FeeSwitch } from './FeeSwitch';
import { SubstituteForm } from './SubstituteForm';

type EntrySheetProps = {
  tournament: Tournament;
  entry: TournamentEntry;
  onOpenProfile: (() => void) | undefined;
  onClose: () => void;
};

/** The organiser's actions on one entry. */
export function EntrySheet({ tournament, entry, onOpenProfile, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const name = useEntryNames(tournament).formatPlayer(entry);
  const [isSubstituting, setIsSubstituting] = useState(false);
  const update = useApiMutation('PATCH /tournaments/:tournamentId/entries/:entryId');
  const removal = useApiMutation('DELETE /tournaments/:tournamentId/entries/:entryId');
  const { status, format, waitlist } = tournament;
  const params = { tournamentId: tournament.id, entryId: entry.id };
  const expected = { userId: entry.userId, displayName: entry.displayName };
  const isEnrolled = !waitlist.includes(entry);

  function removeEntry() {
    return removal.sendRequest(
      { params },
      {
        title: t('tournaments.entries.removeTitle', { name }),
        message: t('tournaments.entries.removeMessage'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
    );
  }

  function openProfile() {
    onClose();
    onOpenProfile?.();
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {isSubstituting ? (
        <SubstituteForm tournament={tournament} entry={entry} onSuccess={onClose} />
      ) : (
        <ListCard>
          {tournament.entryFeeTetri > 0 && <FeeSwitch tournamentId={tournament.id} entry={entry} />}
          {isEnrolled && isActive(tournament) && FORMAT_RULES[format].allowsByes && (
            <SwitchRow
              label={t('tournaments.entries.absent')}
              description={t('tournaments.entries.absentHint')}
              value={entry.isAbsent}
              isDisabled={update.isPending}
              onChange={(isAbsent) => update.sendRequest({ params, body: { isAbsent, expected } })}
            />
          )}
          {isEnrolled && status === 'running' && (
            <ListRow
              icon={ArrowLeftRight}
              label={t('tournaments.entries.substitute')}
              onPress={() => setIsSubstituting(true)}
            />
          )}
          {onOpenProfile && (
            <ListRow icon={CircleUserRound} label={t('profile.title')} onPress={openProfile} />
          )}
          {(isEnrolled ? status === 'open' : isActive(tournament)) && (
            <ListRow
              icon={UserMinus}
              color="danger"
              label={t('common.remove')}
              onPress={removeEntry}
            />
          )}
        </ListCard>
      )}
      {!isSubstituting && <RedrawNotice tournament={tournament} />}
    </Sheet>
  );
}
