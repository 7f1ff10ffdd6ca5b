import type { TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { SwitchRow } from '../../../ui/fields/SwitchRow';

type FeeSwitchProps = { tournamentId: string; entry: TournamentEntry; description?: string };

export function FeeSwitch({ tournamentId, entry, description }: FeeSwitchProps) {
  const { t } = useTranslation();
  const update = useApiMutation('PATCH /tournaments/:tournamentId/entries/:entryId');
  const params = { tournamentId, entryId: entry.id };
  const expected = { userId: entry.userId, displayName: entry.displayName };
  return (
    <SwitchRow
      label={t('tournaments.entries.paid')}
      description={description}
      value={entry.hasPaid ?? false}
      isDisabled={update.isPending}
      onChange={(hasPaid) => update.sendRequest({ params, body: { hasPaid, expected } })}
    />
  );
}
