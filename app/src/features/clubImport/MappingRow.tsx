import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/fields/Chip';
import { SelectField } from '../../ui/fields/Select';
import type { IconComponent } from '../../ui/Icon';
import { ListRow } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { PrimaryAction } from '../../ui/PrimaryAction';

type MappingRowProps = {
  icon: IconComponent;
  title: string;
  description: string;
  /** An empty `value` is unmapped. */
  entries: readonly {
    label: string;
    hint?: string;
    value: string;
    options: readonly Option<string>[];
  }[];
  /** Choosing an option removes it from the entry that had it. */
  isOneToOne?: boolean;
  onApply: (values: string[]) => void;
};

/** A row that opens a sheet, in which each of `entries` is given one of its `options`. */
export function MappingRow({
  icon,
  title,
  description,
  entries,
  isOneToOne,
  onApply,
}: MappingRowProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string[]>();

  function changeValue(changedIndex: number, changedValue: string) {
    setDraft(
      draft?.map((value, index) => {
        if (index === changedIndex) return changedValue;
        return isOneToOne && value === changedValue ? '' : value;
      }),
    );
  }
  function applyValues(values: string[]) {
    setDraft(undefined);
    onApply(values);
  }
  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        description={description}
        onPress={() => setDraft(entries.map(({ value }) => value))}
      />
      {draft && (
        <Sheet
          title={title}
          isDirty={entries.some(({ value }, index) => value !== draft[index])}
          onClose={() => setDraft(undefined)}
          footer={
            <PrimaryAction label={t('bookingImport.apply')} onPress={() => applyValues(draft)} />
          }
        >
          {entries.map(({ label, hint, options }, index) => (
            <SelectField
              key={index}
              label={label}
              hint={hint}
              options={options}
              value={draft[index]}
              onChange={(value) => changeValue(index, value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
