import { addDays } from '@padel/core/domain/dates.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { usePreviewedMutation } from '../../api/usePreviewedMutation';
import { EffectList } from '../../ui/feedback/EffectList';
import { DateField } from '../../ui/fields/DateField';
import { InlineAction } from '../../ui/InlineAction';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { Text } from '../../ui/Text';

const DEFAULT_DEBT_AGE_DAYS = 30;

function WriteOffSheet({ clubId, onClose }: { clubId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [beforeDate, setBeforeDate] = useState(addDays(today, -DEFAULT_DEBT_AGE_DAYS));
  const input = { params: { clubId }, body: { beforeDate } };
  const writeOff = usePreviewedMutation('POST /clubs/:clubId/write-offs', input, {
    onSuccess: onClose,
  });
  const isEmpty = writeOff.error?.code === 'nothing_to_write_off';
  return (
    <FormSheet
      title={t('debts.writeOffOld')}
      form={{ ...writeOff, error: isEmpty ? undefined : writeOff.error }}
      submitLabel={t('debts.writeOff')}
      submitVariant="destructive"
      disabledReason={isEmpty ? t('errors.nothing_to_write_off') : undefined}
      onSubmit={writeOff.sendRequest}
      onClose={onClose}
    >
      <DateField
        label={t('debts.beforeDate')}
        value={beforeDate}
        maxDate={today}
        onChange={setBeforeDate}
      />
      <EffectList effects={writeOff.effects} />
      <Text color="textMuted">{t('debts.writeOffHint')}</Text>
    </FormSheet>
  );
}

/** Writes off everything that is unpaid before a date. */
export function WriteOffButton({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <InlineAction label={t('debts.writeOffOld')} onPress={() => setIsOpen(true)} />
      {isOpen && <WriteOffSheet clubId={clubId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
