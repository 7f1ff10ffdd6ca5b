import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalHost } from '../../platform/ModalPortal';
import { confirmationAtom, toastAtom } from '../../state/overlays';
import { Button } from '../Button';
import { EffectList } from '../feedback/EffectList';
import { Stack } from '../layout/Layout';
import { Heading, Text } from '../Text';
import { createStyles, RADIUS } from '../theme';
import { ModalFrame } from './ModalFrame';
import { PressShield } from './PressShield';

function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useAtomValue(toastAtom);
  return (
    toast && (
      <View role="alert" style={[styles.toast, { bottom: bottom + 92 }]}>
        <Text color="background">{toast.message}</Text>
      </View>
    )
  );
}

function ConfirmationDialog() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;
  const {
    title,
    message,
    effects,
    confirmLabel,
    dismissLabel = t('common.goBack'),
    isDestructive,
    resolve,
  } = confirmation;

  function closeDialog(isConfirmed: boolean) {
    setConfirmation(null);
    resolve(isConfirmed);
  }
  return (
    <ModalFrame label={title} onClose={() => closeDialog(false)} isCentered>
      <ScrollView>
        <Stack padding={24}>
          <Heading variant="title">{title}</Heading>
          {message ? <Text>{message}</Text> : null}
          <EffectList effects={effects} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button variant="plain" label={dismissLabel} onPress={() => closeDialog(false)} />
        </Stack>
      </ScrollView>
    </ModalFrame>
  );
}

/** Wraps the app, and shows the sheets, the confirmation dialog and the toast over it. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <ModalHost
      foreground={
        <>
          <Toast />
          <PressShield />
        </>
      }
    >
      {children}
      <ConfirmationDialog />
    </ModalHost>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
