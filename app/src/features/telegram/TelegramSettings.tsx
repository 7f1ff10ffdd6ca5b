import { buildMiniAppUrl } from '@padel/core/domain/telegramLinks.ts';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useConfig, useMe } from '../../api/account';
import { clearSession } from '../../api/session';
import { useApiMutation } from '../../api/useApiMutation';
import { openExternalUrl } from '../../platform/links';
import { getInitData } from '../../platform/telegram';
import { showToast } from '../../state/overlays';
import { requestPhoneVerification } from '../../state/phoneVerification';
import { ListCard, ListRow } from '../../ui/layout/List';

function UnlinkRow() {
  const { t } = useTranslation();
  const unlinking = useApiMutation('DELETE /me/telegram', {
    onSuccess: async () => {
      if (getInitData()) await clearSession();
      showToast(t('telegram.unlinked'));
    },
  });

  function unlinkTelegram() {
    return unlinking.sendRequest(
      {},
      {
        title: t('telegram.unlinkTitle'),
        message: t('telegram.unlinkMessage'),
        confirmLabel: t('telegram.unlink'),
        isDestructive: true,
      },
    );
  }
  return <ListRow icon={Unlink} label={t('telegram.unlink')} onPress={unlinkTelegram} />;
}

export function TelegramSettings() {
  const { t } = useTranslation();
  const me = useMe().data;
  const { telegramBotUsername, hasPhoneSignIn } = useConfig().data ?? {};
  if (!me || !telegramBotUsername) return null;
  return (
    <ListCard>
      {me.hasTelegram ? (
        <ListRow icon={Send} label={t('telegram.linked')} />
      ) : (
        <ListRow
          icon={Send}
          label={t('telegram.link')}
          description={t('telegram.linkHint')}
          onPress={() => openExternalUrl(buildMiniAppUrl(telegramBotUsername, '/settings'))}
        />
      )}
      {!me.phone && (
        <ListRow
          icon={Phone}
          label={t('phoneVerification.title')}
          description={t('phoneVerification.reason')}
          onPress={requestPhoneVerification}
        />
      )}
      {me.hasTelegram && me.phone !== null && hasPhoneSignIn && <UnlinkRow />}
    </ListCard>
  );
}
