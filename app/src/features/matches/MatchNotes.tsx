import type { Match } from '@padel/core/contract/matches.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import type { BoundField } from '../../ui/fields/Field';
import { TextField } from '../../ui/fields/TextField';
import { FormSheet } from '../../ui/overlays/FormSheet';

export type NoteValues = { description: string; chatUrl: string };
type BindNoteField = (name: keyof NoteValues) => BoundField<string>;

export function toNotesBody({ description, chatUrl }: NoteValues) {
  return { description, chatUrl: chatUrl.trim() || null };
}

export function MatchNotesFields({ bindField }: { bindField: BindNoteField }) {
  const { t } = useTranslation();
  const chatUrlField = bindField('chatUrl');
  return (
    <>
      <TextField {...bindField('description')} label={t('matches.description')} multiline />
      <TextField
        {...chatUrlField}
        label={t('matches.chatUrl')}
        hint={t('matches.chatUrlHint')}
        error={chatUrlField.error && t('matches.chatUrlInvalid')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

export function MatchNotesSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm(
    'PATCH /matches/:matchId',
    { description: match.description, chatUrl: match.chatUrl ?? '' },
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('matches.editNotes')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={() =>
        form.submitForm({ params: { matchId: match.id }, body: toNotesBody(form.values) })
      }
      onClose={onClose}
    >
      <MatchNotesFields bindField={form.bindField} />
    </FormSheet>
  );
}
