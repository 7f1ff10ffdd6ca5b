import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioList } from '../layout/List';
import { Sheet } from '../overlays/Sheet';
import type { ChoiceProps } from './Chip';
import { PickerField } from './Field';

export function SelectSheet<Value>({
  onClose,
  onChange,
  ...choice
}: ChoiceProps<Value> & { onClose: () => void }) {
  function selectValue(value: Value) {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={choice.label} onClose={onClose}>
      <RadioList {...choice} onChange={selectValue} />
    </Sheet>
  );
}

/** A form field that picks one of many options in a sheet. */
export function SelectField<Value>({
  error,
  hint,
  ...choice
}: ChoiceProps<Value> & { error?: string; hint?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    choice.options.find(({ value }) => value === choice.value)?.label ?? t('common.choose');
  return (
    <>
      <PickerField
        label={choice.label}
        error={error}
        hint={hint}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
