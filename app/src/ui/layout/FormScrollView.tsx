import { useAtomValue } from 'jotai';
import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { formRefusalCountAtom } from '../../state/formErrors';
import { ignoreWhileHidden } from './ignoreWhileHidden';
import { createScrollTracker, ScrollTrackerContext } from './scrollTracker';

const FIELD_MARGIN = 16;

type HostView = ComponentRef<typeof View>;

export type ScrollHeaderProps = {
  /** Precedes `stickyRow`, and scrolls away. */
  intro?: ReactNode;
  /** Precedes the content, and stays at the top once it is there. */
  stickyRow?: ReactNode;
};

const InvalidFieldsContext = createContext<Set<HostView> | undefined>(undefined);

/** Returns the ref for a field's view. */
export function useInvalidFieldRef(isInvalid: boolean) {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<HostView>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) return undefined;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

function measureTop(view: HostView, ancestor: HostView): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/**
 * The scrolling part of a screen, a sheet or a panel. It scrolls to its first invalid field when a form
 * is refused, and to its top when `scrollKey` changes.
 */
export function FormScrollView({
  scrollKey,
  intro,
  stickyRow,
  onScroll,
  children,
  ...props
}: ScrollViewProps & ScrollHeaderProps & { scrollKey?: string }) {
  const [tracker] = useState(createScrollTracker);
  const { scrollRef } = tracker;
  const contentRef = useRef<HostView>(null);
  const [invalidFields] = useState(() => new Set<HostView>());
  const refusalCount = useAtomValue(formRefusalCountAtom);

  // On mount, scrolling would force a layout in the browser.
  const previousScrollKeyRef = useRef(scrollKey);
  useLayoutEffect(() => {
    if (previousScrollKeyRef.current === scrollKey) return;
    previousScrollKeyRef.current = scrollKey;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, scrollKey]);

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_MARGIN) }),
    );
  }, [scrollRef, invalidFields, refusalCount]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={stickyRow ? [1] : undefined}
      // Android throttles a longer interval by dropping events, which can include the last one.
      scrollEventThrottle={16}
      onScroll={ignoreWhileHidden((event) => {
        tracker.notifyListeners(event.nativeEvent.contentOffset.y);
        onScroll?.(event);
      })}
      onContentSizeChange={() => tracker.notifyListeners()}
    >
      {stickyRow ? <View>{intro}</View> : null}
      {stickyRow ? <View>{stickyRow}</View> : null}
      <View ref={contentRef} collapsable={false}>
        <ScrollTrackerContext value={tracker}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </ScrollTrackerContext>
      </View>
    </ScrollView>
  );
}
