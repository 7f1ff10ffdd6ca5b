import type { Match } from '@padel/core/contract/matches.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import type { FieldProps } from '../../ui/Field';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

export type NoteValues = { description: string; chatUrl: string };
type BindNoteField = (name: keyof NoteValues) => Omit<FieldProps<string>, 'label'>;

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
    <Sheet
      title={t('matches.editNotes')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <PrimaryAction
          label={t('common.save')}
          isPending={form.isPending}
          error={form.error}
          onPress={() =>
            form.submit({ params: { matchId: match.id }, body: toNotesBody(form.values) })
          }
        />
      }
    >
      <MatchNotesFields bindField={form.bindField} />
    </Sheet>
  );
}
