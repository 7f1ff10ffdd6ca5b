import { openExternalUrl } from '../platform/links';
import { i18n } from '../state/language';
import { confirmAction, showToast } from '../state/overlays';
import { type RequestError, translateError } from './RequestError';

/** A suspension gets a dialog, because its user needs time to read the operator's contact. */
export async function explainSessionEnd(error: RequestError): Promise<void> {
  const { operatorContact } = error.details;
  if (typeof operatorContact !== 'string') return showToast(translateError(error));
  const isEmail = operatorContact.includes('@');
  const isConfirmed = await confirmAction({
    title: i18n.t('errors.account_suspended'),
    message: i18n.t('auth.operatorContact', { operatorContact }),
    confirmLabel: i18n.t(isEmail ? 'auth.writeToOperator' : 'common.continue'),
    dismissLabel: i18n.t('common.close'),
  });
  // Rejects on a device without a mail app.
  if (isConfirmed && isEmail)
    await Promise.allSettled([openExternalUrl(`mailto:${operatorContact}`)]);
}
