import type { ClubSettings, ClubTeam } from '@padel/core/contract/clubSettingsViews.ts';
import { CLUB_ROLES, type ClubRole } from '@padel/core/domain/clubRoles.ts';
import { MAX_DAILY_INVITATIONS } from '@padel/core/domain/notificationPolicies.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useForm } from '../../../api/useForm';
import { ShareButton } from '../../../components/ShareButton';
import { IconButton } from '../../../ui/Button';
import { QueryView } from '../../../ui/feedback/QueryView';
import { Field } from '../../../ui/fields/Field';
import { PhoneField } from '../../../ui/fields/PhoneField';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow, RadioList } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { ClubSettingsScreen } from '../ClubSettingsScreen';
import type { SectionProps, SettingsSheetProps } from '../useClubSettings';
import { StaffRows } from './StaffRows';
import { useClubTeam } from './useClubTeam';

function InviteSheet({ club, onClose }: SettingsSheetProps) {
  const { t } = useTranslation();
  const form = useForm(
    'POST /clubs/:clubId/invitations',
    { phone: '', role: 'receptionist' as ClubRole },
    { onSuccess: onClose },
  );
  const submitForm = () => form.submitForm({ params: { clubId: club.id }, body: form.values });
  return (
    <FormSheet
      title={t('clubSettings.team.inviteStaffMember')}
      form={form}
      submitLabel={t('clubSettings.team.invite')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <PhoneField
        {...form.bindField('phone')}
        hint={t('clubSettings.team.inviteHint')}
        onSubmitEditing={submitForm}
      />
      <Field label={t('clubSettings.team.role')}>
        <RadioList
          {...form.bindField('role')}
          label={t('clubSettings.team.role')}
          options={CLUB_ROLES.map((role) => ({
            value: role,
            label: t(`common.${role}`),
            description: t(`clubSettings.roles.${role}.access`),
          }))}
        />
      </Field>
    </FormSheet>
  );
}

function OpenInvitations({
  club,
  invitations,
}: {
  club: ClubSettings;
  invitations: ClubTeam['invitations'];
}) {
  const { t } = useTranslation();
  const revocation = useApiMutation('DELETE /clubs/:clubId/invitations/:invitationId');
  const shareText = t('clubSettings.team.shareText', { clubName: club.name });
  return (
    <Section
      title={t('clubSettings.invitations.title')}
      action={<ShareButton text={shareText} path="/club-invitations" />}
    >
      <ListCard>
        {invitations.map(({ id: invitationId, phone, role, expiresAt }) => (
          <ListRow
            key={invitationId}
            icon={Mail}
            label={formatPhone(phone)}
            description={joinDetails(
              t(`common.${role}`),
              t('clubSettings.team.validUntil', { expiresAt }),
            )}
            trailing={
              <IconButton
                icon={X}
                color="textMuted"
                label={t('clubSettings.team.revoke', { phone })}
                onPress={() =>
                  revocation.sendRequest({ params: { clubId: club.id, invitationId } })
                }
              />
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        {t('clubSettings.team.shareHint')}
      </Text>
    </Section>
  );
}

export function TeamSection(props: SectionProps) {
  const { t } = useTranslation();
  const query = useClubTeam(props.clubId);
  const [isInviting, setIsInviting] = useState(false);
  function findDisabledReason({ status }: ClubSettings): string | undefined {
    if (status !== 'active') return t('errors.club_not_listed');
    if (query.data?.remainingInvitationCount !== 0) return undefined;
    return t('errors.daily_invitation_limit_reached', { limit: MAX_DAILY_INVITATIONS });
  }
  return (
    <ClubSettingsScreen
      {...props}
      title={t('clubSettings.team.title')}
      renderFooter={(club) => (
        <PrimaryAction
          disabledReason={findDisabledReason(club)}
          label={t('clubSettings.team.inviteStaffMember')}
          onPress={() => setIsInviting(true)}
        />
      )}
    >
      {(club) => (
        <QueryView query={query}>
          {(team) => (
            <>
              <Section title={t('clubSettings.team.managers')}>
                <ListCard>
                  <StaffRows club={club} team={team} clubRole="manager" />
                </ListCard>
              </Section>
              {team.receptionists.length > 0 && (
                <Section title={t('clubSettings.team.receptionists')}>
                  <ListCard>
                    <StaffRows club={club} team={team} clubRole="receptionist" />
                  </ListCard>
                </Section>
              )}
              {team.invitations.length > 0 && (
                <OpenInvitations club={club} invitations={team.invitations} />
              )}
              {isInviting && <InviteSheet club={club} onClose={() => setIsInviting(false)} />}
            </>
          )}
        </QueryView>
      )}
    </ClubSettingsScreen>
  );
}
