import { useTranslation } from 'react-i18next';
import { startSession } from '../../api/session';
import { useForm } from '../../api/useForm';
import { TextField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { toSignInError } from './signInError';

/** Sign-in for a store's reviewer, who cannot receive a code. */
export function AccessKeyStep({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const form = useForm(
    'POST /auth/access-key-sessions',
    { accessKey: '' },
    { onSuccess: startSession },
  );
  const submitKey = () => form.submitForm({ body: { accessKey: form.values.accessKey.trim() } });
  return (
    <Screen
      title={t('auth.signIn')}
      onBack={onBack}
      footer={
        <PrimaryAction
          label={t('auth.signIn')}
          onPress={submitKey}
          isPending={form.isPending}
          error={toSignInError(form.error)}
          isAvailableOffline
        />
      }
    >
      <TextField
        {...form.bindField('accessKey')}
        label={t('auth.accessKey')}
        hint={t('auth.accessKeyHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submitKey}
      />
    </Screen>
  );
}
