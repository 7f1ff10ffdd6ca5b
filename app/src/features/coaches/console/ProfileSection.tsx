import { type Language, LANGUAGES } from '@padel/core/enums.ts';
import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useEditForm } from '../../../api/useEditForm';
import { LANGUAGE_NAMES } from '../../../components/fields/choices';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { MultiChipField } from '../../../ui/fields/Chip';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { TextField } from '../../../ui/fields/TextField';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useFormat } from '../../../ui/useFormat';
import { downloadCertificate } from '../downloadCertificate';
import type { CoachSectionProps } from './CoachSectionProps';
import { ApplicationNotice } from './SetupNotices';

type BioSheetProps = CoachSectionProps & { language: Language; onClose: () => void };

function BioSheet({ coach, language, onClose }: BioSheetProps) {
  const { t } = useTranslation();
  const form = useEditForm(
    'PATCH /me/coach',
    { bios: { [language]: coach.bios[language] } },
    { onSuccess: onClose },
  );
  const { value: bios, onChange, error } = form.bindField('bios');
  return (
    <FormSheet
      title={t('coachConsole.profile.bio')}
      form={form}
      onSubmit={() => form.saveChanges({})}
      onClose={onClose}
    >
      <TextField
        label={LANGUAGE_NAMES[language]}
        hint={t('coachConsole.profile.bioHint')}
        error={error}
        value={bios[language] ?? ''}
        onChange={(text) => onChange({ [language]: text })}
        multiline
      />
    </FormSheet>
  );
}

export function ProfileSection({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatSports } = useFormat();
  const [editedLanguage, setEditedLanguage] = useState<Language>();
  const application = coach.approvedApplication ?? coach.application;
  const update = useApiMutation('PATCH /me/coach');
  return (
    <ConsoleScreen title={t('coachConsole.profile.title')}>
      <ApplicationNotice coach={coach} />
      <ListCard>
        <SwitchRow
          label={t('coachConsole.profile.autoAccept')}
          description={t('coachConsole.profile.autoAcceptHint')}
          value={coach.isAutoAccepting}
          isDisabled={update.isPending}
          onChange={(isAutoAccepting) => update.sendRequest({ body: { isAutoAccepting } })}
        />
      </ListCard>
      <MultiChipField
        label={t('coaches.languages')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={coach.languages}
        onChange={(languages) => {
          if (languages.length > 0)
            void update.sendRequest({
              body: { languages, expected: { languages: coach.languages } },
            });
        }}
      />
      <Section title={t('coachConsole.profile.bio')}>
        <ListCard>
          {LANGUAGES.map((language) => (
            <ListRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              description={coach.bios[language] || t('coachConsole.profile.noBio')}
              onPress={() => setEditedLanguage(language)}
            />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        {coach.isCertified && (
          <ListRow
            icon={Eye}
            label={t('coachConsole.profile.preview')}
            onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
          />
        )}
        <ListRow
          icon={Camera}
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={FileText}
          label={t('coachApplication.certificate')}
          description={formatSports(application.sports)}
          onPress={() => downloadCertificate(coach.id, application)}
        />
        <ListRow
          icon={Repeat}
          label={t('coachConsole.profile.reapply')}
          onPress={() => navigation.navigate('CoachApplication')}
        />
      </ListCard>
      {editedLanguage && (
        <BioSheet
          coach={coach}
          language={editedLanguage}
          onClose={() => setEditedLanguage(undefined)}
        />
      )}
    </ConsoleScreen>
  );
}
