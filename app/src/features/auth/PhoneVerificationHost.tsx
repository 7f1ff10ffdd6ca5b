import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { finishPhoneVerification, phoneVerificationAtom } from '../../state/phoneVerification';
import { createLazyComponent, LoadBoundary } from '../../ui/feedback/LoadBoundary';

const PhoneVerificationSheet = createLazyComponent(() => import('./PhoneVerificationSheet'));

/** Ends a request whose sheet failed to load, so that the waiting write shows its own error. */
function LoadFailure() {
  useEffect(() => finishPhoneVerification(false), []);
  return null;
}

/** Shows the sheet that `requestPhoneVerification` opens. */
export function PhoneVerificationHost() {
  if (!useAtomValue(phoneVerificationAtom)) return null;
  return (
    <LoadBoundary placeholder={null} renderFailure={() => <LoadFailure />}>
      <PhoneVerificationSheet />
    </LoadBoundary>
  );
}
