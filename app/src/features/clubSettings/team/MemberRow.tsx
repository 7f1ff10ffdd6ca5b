import type { UserSummary } from '@padel/core/contract/primitives.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../../../state/overlays';
import { useUserId } from '../../../state/session';
import { Avatar } from '../../../ui/Avatar';
import { IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Layout';
import { ListRow } from '../../../ui/layout/List';
import { useIsCompact } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';

type MemberRowProps = {
  member: UserSummary & { phone: string | null };
  /** The consequence that the confirmation dialog states. */
  removalMessage: string;
  /** Precedes the removal button. */
  action?: ReactNode;
  onRemove?: (confirmation: Confirmation) => unknown;
};

/** A staff member or an administrator, with a button that removes their role. */
export function MemberRow({ member, removalMessage, action, onRemove }: MemberRowProps) {
  const { t } = useTranslation();
  const name = useFormat().formatName(member);
  const isSelf = useUserId() === member.id;
  // Beside an avatar and two buttons, a long surname does not fit on one line.
  const isCompact = useIsCompact();
  const removalLabel = t('clubSettings.team.removeAccess', { name });
  const confirmation = {
    title: removalLabel,
    message: removalMessage,
    confirmLabel: t('common.remove'),
    isDestructive: true,
  };
  return (
    <ListRow
      leading={isCompact ? undefined : <Avatar user={member} />}
      label={joinDetails(name, isSelf && t('clubSettings.team.you'))}
      description={member.phone ? formatPhone(member.phone) : undefined}
      trailing={
        <Row gap={0}>
          {action}
          {onRemove && (
            <IconButton
              icon={X}
              color="textMuted"
              label={removalLabel}
              onPress={() => onRemove(confirmation)}
            />
          )}
        </Row>
      }
    />
  );
}
