import type { CourtSummary } from '@padel/core/contract/clubs.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../ui/Button';
import { QueryView } from '../../../ui/feedback/QueryView';
import { Chip } from '../../../ui/fields/Chip';
import { Field } from '../../../ui/fields/Field';
import { Row, Stack } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { CachedEntryPanel } from './CachedEntryPanel';
import type { DetailsProps } from './DetailsProps';
import { DisplacementList } from './DisplacementList';

export function CourtBlockDetails({ day, id, onClose }: DetailsProps) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const params = { clubId: day.clubId, blockId: id };
  const query = useApiQuery(
    'GET /clubs/:clubId/court-blocks/:blockId',
    { params },
    // A customer whose message stays queued moves to the call list after a timeout.
    { refreshIntervalMs: MINUTE_MS },
  );
  const removal = useApiMutation('DELETE /clubs/:clubId/court-blocks/:blockId', {
    onSuccess: onClose,
  });
  const entry = day.entries.find((dayEntry) => dayEntry.id === id);
  if (entry && !query.data && query.error?.isTransient)
    return <CachedEntryPanel day={day} entry={entry} onClose={onClose} />;

  const formatInstant = (timestamp: string) => t('common.dateAndTime', { timestamp });

  function removeCourtBlock(court?: CourtSummary) {
    return removal.sendRequest(
      { params, query: { courtId: court?.id } },
      {
        title: joinDetails(t('calendar.block.remove'), court?.name),
        message: t('calendar.block.removeMessage'),
        confirmLabel: t('calendar.block.remove'),
      },
    );
  }
  return (
    <SidePanel title={t('calendar.block.title')} onClose={onClose}>
      <QueryView query={query} cardCount={2}>
        {({ reason, startsAt, endsAt, courts, creator, createdAt, displacements }) => (
          <>
            <Stack gap={8}>
              {reason ? <Text variant="bodyStrong">{reason}</Text> : null}
              <DetailRow label={t('common.from')} value={formatInstant(startsAt)} />
              <DetailRow label={t('common.until')} value={formatInstant(endsAt)} />
              <Text variant="caption" color="textMuted">
                {t('calendar.block.createdBy', { name: formatName(creator), createdAt })}
              </Text>
            </Stack>
            <DisplacementList
              title={t('calendar.block.toCall')}
              displacements={displacements.filter(({ needsCall }) => needsCall)}
              hasPhoneLinks
            />
            <DisplacementList
              title={t('calendar.block.sending')}
              displacements={displacements.filter(({ isSending }) => isSending)}
              hasPhoneLinks
            />
            <DisplacementList
              title={t('calendar.block.notified')}
              displacements={displacements.filter(
                ({ needsCall, isSending }) => !needsCall && !isSending,
              )}
            />
            {courts.length > 0 && (
              <Button
                label={t('calendar.block.remove')}
                isPending={removal.isPending}
                onPress={removeCourtBlock}
              />
            )}
            {courts.length > 1 && (
              <Field label={t('calendar.block.removeOneCourt')}>
                <Row isWrapping>
                  {courts.map((court) => (
                    <Chip
                      key={court.id}
                      label={court.name}
                      onPress={() => removeCourtBlock(court)}
                    />
                  ))}
                </Row>
              </Field>
            )}
          </>
        )}
      </QueryView>
    </SidePanel>
  );
}
