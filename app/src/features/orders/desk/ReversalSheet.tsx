import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import type { BoundField } from '../../../ui/fields/Field';
import { Card } from '../../../ui/layout/Layout';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { ReasonField } from './ReasonField';

export function ReversalButton({
  amountTetri,
  onPress,
}: {
  amountTetri: number;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const label = t('desk.reversal.action', { amountTetri });
  return <IconButton icon={Undo2} color="textMuted" label={label} onPress={onPress} />;
}

type ReasonName = 'wrongAmount' | 'wrongMethod' | 'wrongOrder' | 'wrongReference' | 'wrongPayee';

type ReversalSheetProps = Omit<ComponentProps<typeof FormSheet>, 'title' | 'children'> & {
  /** The entry to reverse, as its list shows it. */
  line: ReactNode;
  reasonField: BoundField<string>;
  reasonNames: readonly ReasonName[];
  children?: ReactNode;
};

/** Asks why an entry of the ledger is a mistake. */
export function ReversalSheet({
  line,
  reasonField,
  reasonNames,
  submitLabel,
  children,
  ...sheet
}: ReversalSheetProps) {
  const { t } = useTranslation();
  return (
    <FormSheet
      submitVariant="destructive"
      {...sheet}
      title={t('desk.reversal.title')}
      submitLabel={submitLabel ?? t('desk.reversal.submit')}
    >
      <Card>{line}</Card>
      <ReasonField
        {...reasonField}
        commonReasons={reasonNames.map((name) => t(`desk.reversal.reasons.${name}`))}
      />
      {children}
      <Notice message={t('desk.reversal.hint')} />
    </FormSheet>
  );
}
