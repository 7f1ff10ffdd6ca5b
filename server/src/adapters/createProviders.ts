import type { Dependencies } from '../context.ts';
import { StartupError } from '../StartupError.ts';

export function createProviders(): Pick<Dependencies, 'codeSender' | 'paymentProvider'> {
  throw new StartupError('No sign-in method is available: this build has no CodeSender adapter.');
}
