import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../api/RequestError';
import type { ButtonProps } from '../Button';
import { PrimaryAction } from '../PrimaryAction';
import { Sheet } from './Sheet';

type FormSheetProps = {
  title: string;
  form: {
    isDirty?: boolean;
    isPending: boolean;
    error: RequestError | undefined;
    restoreEdits?: () => void;
  };
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  disabledReason?: string;
  onSubmit: () => unknown;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet whose footer submits the result of `useForm` or `useEditForm`. */
export function FormSheet({
  form,
  submitLabel,
  submitVariant = 'primary',
  disabledReason,
  onSubmit,
  ...sheet
}: FormSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={
        <PrimaryAction
          variant={submitVariant}
          label={submitLabel ?? t('common.save')}
          disabledReason={disabledReason}
          isPending={form.isPending}
          error={form.error}
          onRestoreEdits={form.restoreEdits}
          onPress={onSubmit}
        />
      }
    />
  );
}
