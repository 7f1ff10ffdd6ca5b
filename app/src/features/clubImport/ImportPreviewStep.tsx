import type { ImportPreview, ImportRow } from '@padel/core/contract/clubImport.ts';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { ChipField } from '../../ui/fields/Chip';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { ListCard, ListRow } from '../../ui/layout/List';
import { VirtualList } from '../../ui/layout/VirtualList';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { ImportRowCard } from './ImportRowCard';
import { ImportSettings } from './ImportSettings';
import type { FileImport } from './useFileImport';

/** In the order of urgency: the first that has rows is selected. */
const FILTERS = ['error', 'warning', 'new', 'skipped'] as const;
type Filter = (typeof FILTERS)[number];

function matchesFilter({ result, issues }: ImportRow, filter: Filter): boolean {
  return filter === 'warning' ? result === 'new' && issues.length > 0 : result === filter;
}

function groupRows(preview: ImportPreview | undefined) {
  const courtNames = new Map(preview?.courts.map(({ id, name }) => [id, name]));
  const items = (preview?.rows ?? []).map((row, rowIndex) => ({
    row,
    rowIndex,
    courtName: row.booking && courtNames.get(row.booking.courtId),
  }));
  return FILTERS.map((filter) => ({
    filter,
    items: items.filter(({ row }) => matchesFilter(row, filter)),
  })).filter((group) => group.items.length > 0);
}

export function ImportPreviewStep(fileImport: FileImport) {
  const { file, preview, previewRequest, importRequest, changeOptions } = fileImport;
  const { t } = useTranslation();
  const [chosenFilter, setFilter] = useState<Filter>();
  const groups = useMemo(() => groupRows(preview), [preview]);
  const findGroup = (filter: Filter | undefined) => groups.find((group) => group.filter === filter);
  const selectedGroup = findGroup(chosenFilter) ?? groups[0];
  const newRowCount = findGroup('new')?.items.length;

  function getDisabledReason(): string | undefined {
    if (findGroup('error')) return t('bookingImport.fixErrors');
    if (newRowCount) return undefined;
    if (preview?.rowCount === 0) return t('errors.import_empty');
    return t(selectedGroup ? 'bookingImport.nothingNew' : 'bookingImport.answerFirst');
  }
  const submitKey = fileImport.hasCustomers
    ? 'bookingImport.submitCustomers'
    : 'bookingImport.submit';
  const footer = preview && (
    <PrimaryAction
      label={newRowCount ? t(submitKey, { count: newRowCount }) : t('bookingImport.title')}
      disabledReason={getDisabledReason()}
      isPending={importRequest.isPending}
      error={importRequest.error}
      onPress={fileImport.submitImport}
    />
  );
  const header = (
    <>
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          label={file?.name ?? ''}
          description={t(
            previewRequest.isPending ? 'bookingImport.checking' : 'bookingImport.chooseAnother',
          )}
          isStrong
          onPress={previewRequest.isPending ? undefined : fileImport.chooseFile}
        />
      </ListCard>
      <ErrorNotice error={previewRequest.error} />
      {previewRequest.error && (
        <Button label={t('common.retry')} onPress={() => changeOptions({})} />
      )}
      {previewRequest.isPending && (
        <>
          <ProgressBar
            label={t('bookingImport.checking')}
            fraction={previewRequest.uploadFraction}
          />
          <Skeleton />
        </>
      )}
      {preview && (
        <ImportSettings preview={preview} options={fileImport.options} onChange={changeOptions} />
      )}
      {selectedGroup && (
        <ChipField
          label={t('bookingImport.rows')}
          options={groups.map(({ filter, items }) => ({
            value: filter,
            label: `${t(`bookingImport.filters.${filter}`)}: ${items.length}`,
          }))}
          value={selectedGroup.filter}
          onChange={setFilter}
        />
      )}
    </>
  );
  return (
    <ConsoleScreen
      title={t('bookingImport.title')}
      onBack={fileImport.discardFile}
      footer={footer}
      isScrollable={false}
    >
      <VirtualList
        items={selectedGroup?.items ?? []}
        getKey={({ rowIndex }) => rowIndex}
        renderItem={(item) => <ImportRowCard {...item} />}
        header={header}
      />
    </ConsoleScreen>
  );
}
