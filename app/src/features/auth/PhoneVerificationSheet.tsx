import { finishPhoneVerification } from '../../state/phoneVerification';
import { Sheet } from '../../ui/overlays/Sheet';
import type { StepFrame } from './codeSteps';
import { PhoneVerificationFlow } from './PhoneVerificationFlow';

const skipVerification = () => finishPhoneVerification(false);

const SheetFrame: StepFrame = ({ onBack = skipVerification, ...props }) => (
  <Sheet {...props} onClose={onBack} />
);

export default function PhoneVerificationSheet() {
  return (
    <PhoneVerificationFlow
      Frame={SheetFrame}
      onVerified={() => finishPhoneVerification(true)}
      onSkip={skipVerification}
    />
  );
}
