import type { CourtConflict } from '@padel/core/contract/admin.ts';
import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

type RefusalDetails = { conflicts?: CourtConflict[]; missingSteps?: ClubSettings['missingSteps'] };

export function ExternalSwitch({ club }: { club: ClubSettings }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName } = useFormat();
  const update = useApiMutation('PATCH /admin/clubs/:clubId', { isErrorInline: true });
  const { conflicts, missingSteps } = (update.error?.details ?? {}) as RefusalDetails;

  function changeKind(isExternal: boolean) {
    const kind = isExternal ? 'external' : 'managed';
    return update.sendRequest(
      { params: { clubId: club.id }, body: { kind } },
      {
        title: club.name,
        message: t(`admin.clubs.kindChanges.${kind}.message`),
        confirmLabel: t(`admin.clubs.kindChanges.${kind}.action`),
        isDestructive: isExternal,
      },
    );
  }
  return (
    <>
      <ListCard>
        <SwitchRow
          label={t('clubSettings.external')}
          description={t('admin.clubs.externalHint')}
          value={club.kind === 'external'}
          onChange={changeKind}
        />
      </ListCard>
      <ErrorNotice error={update.error} />
      {(conflicts ?? missingSteps) && (
        <ListCard>
          {missingSteps?.map((step) => (
            <ListRow key={step} label={t(`clubSettings.setup.steps.${step}`)} />
          ))}
          {conflicts?.map(({ kind, name, startsAt }, index) => (
            <ListRow
              key={index}
              label={formatDayAndTime(startsAt)}
              description={joinDetails(
                t(`clubSettings.hours.kinds.${kind}`),
                formatName({ displayName: name }),
              )}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
