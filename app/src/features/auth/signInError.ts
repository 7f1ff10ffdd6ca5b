import { RequestError } from '../../api/RequestError';

/** During sign-in, an unreachable server reads "Sign-in unavailable, retry". */
export function toSignInError(error: RequestError | undefined): RequestError | undefined {
  return error?.isTransient ? new RequestError('sign_in_unavailable') : error;
}
