import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { useEditForm } from '../../../api/useEditForm';
import { Notice } from '../../../ui/feedback/Notice';
import { QueryView } from '../../../ui/feedback/QueryView';
import { TextField } from '../../../ui/fields/TextField';
import { RadioList } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import type { SettingsSheetProps } from '../useClubSettings';

const MAX_RESULT_COUNT = 8;

const formatZoneName = (name: string) => name.replaceAll('_', ' ');

function searchZones(names: readonly string[], searchText: string): string[] {
  const term = formatZoneName(searchText).trim().toLowerCase();
  if (!term) return [];
  return names
    .filter((name) => formatZoneName(name).toLowerCase().includes(term))
    .slice(0, MAX_RESULT_COUNT);
}

export function TimeZoneSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /time-zones', {}, { isShared: true });
  const [searchText, setSearchText] = useState('');
  const form = useEditForm(
    'PATCH /clubs/:clubId/settings',
    { timeZone: club.timeZone },
    { onSuccess: onClose },
  );
  const listOptions = (names: readonly string[]) =>
    [...new Set([club.timeZone, ...searchZones(names, searchText), form.values.timeZone])].map(
      (value) => ({ value, label: formatZoneName(value) }),
    );
  return (
    <FormSheet
      title={t('clubSettings.timeZone.title')}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId: club.id } })}
      onClose={onClose}
    >
      <TextField
        label={t('clubSettings.timeZone.search')}
        value={searchText}
        onChange={setSearchText}
        autoCorrect={false}
      />
      <QueryView query={query} cardCount={1}>
        {({ names }) => (
          <RadioList
            {...form.bindField('timeZone')}
            label={t('clubSettings.timeZone.title')}
            options={listOptions(names)}
          />
        )}
      </QueryView>
      {form.isDirty && <Notice tone="warning" message={t('clubSettings.timeZone.warning')} />}
    </FormSheet>
  );
}
