import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useEffectEvent, useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../platform/backHandlers';
import { ModalPortal } from '../../platform/ModalPortal';
import { createStyles, RADIUS } from '../theme';
import { createPressHandler } from './PressShield';

type ModalFrameProps = {
  label: string;
  /** Also called by a back button, and when the screen loses the focus. */
  onClose: () => void;
  isCentered: boolean;
  children: ReactNode;
};

/** A panel over a backdrop that closes it: centered, or attached to the bottom edge. */
export function ModalFrame({ label, onClose, isCentered, children }: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const closeModal = useEffectEvent(onClose);
  // A modal with unsaved input stays mounted after `onClose`, and must not cover the next screen.
  const [isScreenBlurred, setIsScreenBlurred] = useState(false);
  useEffect(() => navigation?.addListener('focus', () => setIsScreenBlurred(false)), [navigation]);
  useEffect(
    () =>
      navigation?.addListener('blur', () => {
        setIsScreenBlurred(true);
        closeModal();
      }),
    [navigation],
  );
  useBackHandler(isScreenBlurred ? null : onClose, 'overlay');
  if (isScreenBlurred) return null;

  const sideMargin = isCentered ? 16 : 0;
  return (
    <ModalPortal label={label} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          isCentered && styles.centeredBackdrop,
          {
            paddingTop: insets.top + 16,
            paddingLeft: insets.left + sideMargin,
            paddingRight: insets.right + sideMargin,
          },
        ]}
      >
        <View
          style={[
            styles.panel,
            isCentered
              ? [styles.centeredPanel, { marginBottom: insets.bottom + 16 }]
              : { paddingBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={createPressHandler(onClose)}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centeredBackdrop: { justifyContent: 'center' },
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
  centeredPanel: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
}));
