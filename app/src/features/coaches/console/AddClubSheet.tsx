import { LIMITS } from '@padel/core/limits.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCity } from '../../../api/account';
import { useApiList } from '../../../api/useApiList';
import { useApiMutation } from '../../../api/useApiMutation';
import { Notice } from '../../../ui/feedback/Notice';
import { QueryView } from '../../../ui/feedback/QueryView';
import { RadioList } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import type { CoachSectionProps } from './CoachSectionProps';

type AddClubSheetProps = CoachSectionProps & {
  onAdded: (clubId: string) => void;
  onClose: () => void;
};

export function AddClubSheet({ coach: { sports, clubs }, onAdded, onClose }: AddClubSheetProps) {
  const { t } = useTranslation();
  const cityId = useCity()?.id;
  const [clubId, setClubId] = useState<string>();
  const sport = sports.length === 1 ? sports[0] : undefined;
  const query = useApiList(
    'GET /clubs',
    { query: { cityId, sport, limit: LIMITS.pageSize } },
    { shouldLoadAll: true },
  );
  const request = useApiMutation('PUT /me/coach/clubs/:clubId', { isErrorInline: true });

  async function sendRequest() {
    if (!clubId || !(await request.sendRequest({ params: { clubId } }))) return;
    onAdded(clubId);
    onClose();
  }
  return (
    <Sheet
      title={t('coachConsole.availability.addClub')}
      onClose={onClose}
      footer={
        <PrimaryAction
          label={t('coachConsole.availability.sendRequest')}
          disabledReason={clubId ? undefined : t('coachConsole.availability.chooseClub')}
          isPending={request.isPending}
          error={request.error}
          onPress={sendRequest}
        />
      }
    >
      <QueryView query={query} cardCount={1}>
        {({ items }) => {
          const options = items
            .filter((item) => !clubs.some(({ id }) => id === item.id))
            .map(({ id, name, address }) => ({ value: id, label: name, description: address }));
          return options.length > 0 ? (
            <RadioList
              label={t('common.club')}
              options={options}
              value={clubId}
              onChange={setClubId}
            />
          ) : (
            <Notice message={t('coachConsole.availability.noOtherClubs')} />
          );
        }}
      </QueryView>
    </Sheet>
  );
}
