import { useState } from 'react';
import { CodeStep, type SentCode } from './CodeStep';
import { PhoneStep } from './PhoneStep';

export default function SignInFlow() {
  const [phone, setPhone] = useState('');
  const [sentCode, setSentCode] = useState<SentCode>();

  function handleSent(code: SentCode) {
    setPhone(code.phone);
    setSentCode(code);
  }
  return sentCode ? (
    <CodeStep sentCode={sentCode} onBack={() => setSentCode(undefined)} />
  ) : (
    <PhoneStep initialPhone={phone} onSent={handleSent} />
  );
}
