import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { shareLink } from '../platform/links';
import { showToast } from '../state/overlays';
import { IconButton } from './Button';

/** Shares `text` with a link to the screen at `path`. */
export function ShareButton({ text, path }: { text: string; path: string }) {
  const { t } = useTranslation();

  function handlePress() {
    return shareLink(text, path).then(
      (outcome) => outcome === 'copied' && showToast(t('common.linkCopied')),
      () => showToast(t('errors.internal_error')),
    );
  }
  return <IconButton icon={Share2} label={t('common.share')} onPress={handlePress} />;
}
