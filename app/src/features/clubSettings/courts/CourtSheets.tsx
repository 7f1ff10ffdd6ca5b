import type { CourtSettings } from '@padel/core/contract/clubSettingsViews.ts';
import { SPORTS } from '@padel/core/enums.ts';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../../api/useEditForm';
import { useForm } from '../../../api/useForm';
import { Button } from '../../../ui/Button';
import { ChipField } from '../../../ui/fields/Chip';
import type { BoundField } from '../../../ui/fields/Field';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { TextField } from '../../../ui/fields/TextField';
import { ListCard } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import type { SettingsSheetProps } from '../useClubSettings';

type CourtValues = Pick<CourtSettings, 'name' | 'sport' | 'isIndoor'>;

function CourtFields({
  bindField,
}: {
  bindField: <Name extends keyof CourtValues>(name: Name) => BoundField<CourtValues[Name]>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField {...bindField('name')} label={t('clubSettings.courts.name')} />
      <ChipField
        {...bindField('sport')}
        label={t('common.sport')}
        options={SPORTS.map((value) => ({ value, label: t(`sports.${value}`) }))}
      />
      <ListCard>
        <SwitchRow {...bindField('isIndoor')} label={t('courts.indoor')} />
      </ListCard>
    </>
  );
}

export function NewCourtSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const { sport = 'padel', isIndoor = false } = club.courts.at(-1) ?? {};
  const name = t('clubSettings.courts.defaultName', { courtNumber: club.courts.length + 1 });
  const initialValues: CourtValues = { name, sport, isIndoor };
  const form = useForm('POST /clubs/:clubId/courts', initialValues, { onSuccess: onClose });
  return (
    <FormSheet
      title={t('clubSettings.courts.add')}
      form={form}
      onSubmit={() => form.submitForm({ params: { clubId: club.id }, body: form.values })}
      onClose={onClose}
    >
      <CourtFields bindField={form.bindField} />
    </FormSheet>
  );
}

export function EditCourtSheet({
  club,
  court,
  onClose,
}: SettingsSheetProps & { court: CourtSettings }) {
  const { t } = useTranslation();
  const { name, sport, isIndoor, isArchived } = court;
  const form = useEditForm(
    'PATCH /clubs/:clubId/courts/:courtId',
    { name, sport, isIndoor },
    { onSuccess: onClose },
  );
  const params = { clubId: club.id, courtId: court.id };

  function toggleArchived() {
    const confirmation = {
      title: t('clubSettings.courts.archiveTitle'),
      message: t('clubSettings.courts.archiveMessage'),
      confirmLabel: t('clubSettings.courts.archive'),
      isDestructive: true,
    };
    const input = { params, body: { isArchived: !isArchived } };
    return form.saveChanges(input, isArchived ? undefined : confirmation);
  }
  return (
    <FormSheet
      title={name}
      form={form}
      onSubmit={() => form.saveChanges({ params })}
      onClose={onClose}
    >
      <CourtFields bindField={form.bindField} />
      <Button
        variant={isArchived ? 'secondary' : 'secondaryDestructive'}
        icon={Archive}
        label={t(isArchived ? 'clubSettings.courts.restore' : 'clubSettings.courts.archive')}
        onPress={toggleArchived}
      />
    </FormSheet>
  );
}
