import AsyncStorage from '@react-native-async-storage/async-storage';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import { clearSession } from '../../api/session';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { showToast } from '../../state/overlays';
import { useUserId } from '../../state/session';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { SignInFlow } from '../auth/SignInFlow';
import { ConfirmDeletionStep } from './ConfirmDeletionStep';
import { DeletionSummary } from './DeletionSummary';

/** Shows sign-in itself, because the `SignIn` screen would also require onboarding. */
function SignedOutStep() {
  const { t } = useTranslation();
  const email = useConfig().data?.operator.email;
  const [isSigningIn, setIsSigningIn] = useState(false);
  if (isSigningIn) return <SignInFlow />;
  return (
    <Screen
      title={t('deletion.title')}
      footer={<PrimaryAction label={t('deletion.signIn')} onPress={() => setIsSigningIn(true)} />}
    >
      <Text>{t('deletion.intro')}</Text>
      <DeletionSummary />
      {email ? (
        <Text color="textMuted" selectable>
          {t('deletion.contact', { email })}
        </Text>
      ) : null}
    </Screen>
  );
}

function DeletedStep() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen onBack={null}>
      <EmptyState icon={CircleCheck} title={t('deletion.done')} message={t('deletion.doneMessage')}>
        <Button
          label={t('common.backToApp')}
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
      </EmptyState>
    </Screen>
  );
}

/** Unlike sign-out, this also removes what the device keeps for the account's next session. */
async function clearDeviceData(userId: string): Promise<void> {
  await clearSession();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const userId = useUserId();
  const [isDeleted, setIsDeleted] = useState(false);
  if (isDeleted) return <DeletedStep />;
  if (!userId) return <SignedOutStep />;
  return (
    <ConfirmDeletionStep
      onDeleted={() => {
        setIsDeleted(true);
        // Replaces the sign-in prompt of a refetch that was refused before this response arrived.
        showToast(t('deletion.done'));
        return clearDeviceData(userId);
      }}
    />
  );
}
