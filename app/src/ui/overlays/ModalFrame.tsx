import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTelegramBackButton } from '../../platform/useTelegramBackButton';
import { createStyles, RADIUS } from '../theme';
import { createTopmostHook } from './createTopmostHook';
import { useCloseOnLeave } from './useCloseOnLeave';

type ModalFrameProps = {
  label: string;
  onClose: () => void;
  isCentered: boolean;
  overlay?: ReactNode;
  children: ReactNode;
};

const useIsTopmostModal = createTopmostHook();

/** A panel over a backdrop that closes it: centered, or attached to the bottom edge. */
export function ModalFrame({ label, onClose, isCentered, overlay, children }: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostModal();
  useTelegramBackButton(onClose);
  useCloseOnLeave(isTopmost ? onClose : undefined);
  return (
    <Modal
      aria-label={label}
      // On a phone a nested modal is a descendant of the one that it covers.
      aria-hidden={Platform.OS === 'web' && !isTopmost}
      transparent
      statusBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          isCentered && styles.centeredBackdrop,
          { paddingTop: insets.top + 16 },
        ]}
      >
        <View
          style={[
            styles.panel,
            isCentered ? styles.centeredPanel : { paddingBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centeredBackdrop: { justifyContent: 'center', paddingHorizontal: 16 },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  centeredPanel: {
    borderRadius: RADIUS.card,
    marginBottom: 16,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
