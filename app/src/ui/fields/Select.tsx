import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../Icon';
import { RadioList } from '../layout/List';
import { Sheet } from '../overlays/Sheet';
import { Chip, type ChoiceProps } from './Chip';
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

/** A list filter that picks in a sheet. It is highlighted unless the first option is selected. */
export function SelectChip<Value>({
  icon,
  ...choice
}: ChoiceProps<Value> & { icon?: IconComponent }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = choice.options.findIndex(({ value }) => value === choice.value);
  return (
    <>
      <Chip
        icon={icon}
        label={choice.options[selectedIndex]?.label ?? choice.label}
        isSelected={selectedIndex > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
