import { atom, useAtom, useAtomValue } from 'jotai';
import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';
import { Modal } from 'react-native';
import type * as Native from './ModalPortal';

/** In the order of opening. */
const modalIdsAtom = atom<readonly string[]>([]);
const ForegroundContext = createContext<ReactNode>(null);

export const ModalPortal: typeof Native.ModalPortal = ({ label, onClose, children }) => {
  const ownId = useId();
  const foreground = useContext(ForegroundContext);
  const [modalIds, setModalIds] = useAtom(modalIdsAtom);
  useEffect(() => {
    setModalIds((ids) => [...ids, ownId]);
    return () => setModalIds((ids) => ids.filter((id) => id !== ownId));
  }, [ownId, setModalIds]);
  const isTopmost = modalIds.at(-1) === ownId;
  return (
    <Modal aria-label={label} aria-hidden={!isTopmost} transparent onRequestClose={onClose}>
      {children}
      {isTopmost && foreground}
    </Modal>
  );
};

export const ModalHost: typeof Native.ModalHost = ({ foreground, children }) => {
  const hasModal = useAtomValue(modalIdsAtom).length > 0;
  return (
    <ForegroundContext value={foreground}>
      {children}
      {!hasModal && foreground}
    </ForegroundContext>
  );
};
