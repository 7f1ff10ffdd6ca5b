import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui/fields/Chip';
import type { BoundField } from '../../../ui/fields/Field';
import { TextField } from '../../../ui/fields/TextField';
import { Row, Stack } from '../../../ui/layout/Layout';

/** A text field with chips that fill it in. */
export function ReasonField({
  commonReasons,
  ...field
}: BoundField<string> & { commonReasons: readonly string[] }) {
  const { t } = useTranslation();
  return (
    <Stack gap={8}>
      <TextField {...field} label={t('desk.reason')} />
      <Row isWrapping>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Row>
    </Stack>
  );
}
