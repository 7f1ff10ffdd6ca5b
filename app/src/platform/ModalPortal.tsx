// A phone draws every modal as a view of one root host. UIKit mishandles a native `Modal` that is
// nested in another or replaces it: one stays invisible and takes every touch, or never appears.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  Component,
  type ComponentRef,
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Animated, Keyboard, StyleSheet, useAnimatedValue, View } from 'react-native';
import { moveFocusInto } from './keyboard';

const FADE_DURATION_MS = 150;

type ModalPortalProps = { label: string; onClose: () => void; children: ReactNode };
type HostedModal = ModalPortalProps & { onError: (error: Error) => void };

/** By portal id, in the order of opening. */
type HostedModals = ReadonlyMap<string, HostedModal>;

const HostContext = createContext<Dispatch<SetStateAction<HostedModals>>>(() => {
  throw new Error('ModalPortal must be a descendant of ModalHost');
});

/**
 * Shows `children` above the app and every earlier modal. They receive the caller's navigation and
 * route. Any other context under `ModalHost`, such as that of `useNavigationState`, is unavailable.
 */
export function ModalPortal({ label, onClose, children }: ModalPortalProps): ReactNode {
  const id = useId();
  const setModals = useContext(HostContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [renderError, setRenderError] = useState<Error>();

  // A layout effect makes the host render before the frame is drawn.
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    setModals((modals) =>
      new Map(modals).set(id, { label, onClose, onError: setRenderError, children: content }),
    );
  }, [id, setModals, label, onClose, navigation, route, children]);

  useLayoutEffect(() => {
    // A covered field would keep the focus and the keyboard.
    Keyboard.dismiss();
    return () => setModals((modals) => new Map([...modals].filter(([key]) => key !== id)));
  }, [id, setModals]);

  if (renderError) throw renderError;
  return null;
}

/** Passes a render error to its portal, which rethrows it to the error boundary of its screen. */
class ErrorForwarder extends Component<Pick<HostedModal, 'onError' | 'children'>> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

function ModalLayer({
  label,
  onClose,
  isTopmost,
  children,
}: ModalPortalProps & { isTopmost: boolean }) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const opacity = useAnimatedValue(0);
  useEffect(() => {
    const fade = { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true };
    Animated.timing(opacity, fade).start();
  }, [opacity]);
  useEffect(() => {
    if (isTopmost) moveFocusInto(viewRef.current);
  }, [isTopmost]);
  return (
    <View
      ref={viewRef}
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopmost}
      accessibilityViewIsModal={isTopmost}
      onAccessibilityEscape={onClose}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.fill, { opacity }]}>{children}</Animated.View>
    </View>
  );
}

/** Wraps the app. `foreground` is drawn over everything, where a screen reader can reach it. */
export function ModalHost({
  foreground,
  children,
}: {
  foreground: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [modals, setModals] = useState<HostedModals>(new Map());
  const topmostId = [...modals.keys()].at(-1);
  return (
    <HostContext value={setModals}>
      {/* Never flattened, because a change of `aria-hidden` would then reparent every screen. */}
      <View aria-hidden={modals.size > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {[...modals].map(([id, modal]) => (
        <ModalLayer
          key={id}
          label={modal.label}
          onClose={modal.onClose}
          isTopmost={id === topmostId}
        >
          <ErrorForwarder onError={modal.onError}>{modal.children}</ErrorForwarder>
          {id === topmostId && foreground}
        </ModalLayer>
      ))}
      {modals.size === 0 && foreground}
    </HostContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
