import type { Sport } from '@padel/core/enums.ts';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSport } from '../../../api/account';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { useSportChoice } from '../../../components/fields/choices';
import { pickDocument, type PickedFile, pickPhotos } from '../../../platform/files';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { MultiChipField } from '../../../ui/fields/Chip';
import { Field } from '../../../ui/fields/Field';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Screen } from '../../../ui/layout/Screen';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { requestNotificationPermission } from '../../notifications/requestNotificationPermission';

export function CoachApplicationScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { options: sportOptions } = useSportChoice();
  const listedSport = useSport();
  const query = useApiQuery('GET /me/coach', {});
  const [chosenSports, setChosenSports] = useState<Sport[]>();
  const [certificate, setCertificate] = useState<PickedFile>();
  const sports = chosenSports ?? query.data?.coach?.sports ?? [listedSport];
  const application = useApiMutation('PUT /me/coach/application', {
    isErrorInline: true,
    onSuccess: async () => {
      await query.refetchData();
      navigation.popTo('CoachConsole');
      void requestNotificationPermission();
    },
  });
  const attachFile = (file: PickedFile | undefined) => setCertificate(file ?? certificate);
  return (
    <Screen
      title={t('coachApplication.title')}
      footer={
        <PrimaryAction
          label={t('coachApplication.send')}
          disabledReason={
            certificate && sports.length > 0 ? undefined : t('coachApplication.incomplete')
          }
          isPending={application.isPending}
          error={application.error}
          onPress={() =>
            certificate &&
            application.sendRequest({ query: { sports: sports.join() }, file: certificate.content })
          }
        />
      }
    >
      <Text>{t('coachApplication.steps')}</Text>
      <MultiChipField
        label={t('coachApplication.sports')}
        options={sportOptions}
        value={sports}
        onChange={setChosenSports}
      />
      <Field label={t('coachApplication.certificate')} hint={t('coachApplication.certificateHint')}>
        <Stack gap={8}>
          {certificate && (
            <Notice
              tone="success"
              icon={FileText}
              title={t('coachApplication.attached')}
              message={certificate.name}
            />
          )}
          <Row isWrapping>
            <Button
              icon={ImageIcon}
              label={t('profile.choosePhoto')}
              onPress={async () => attachFile((await pickPhotos(1)).files[0])}
            />
            <Button
              icon={FileText}
              label={t('coachApplication.choosePdf')}
              onPress={async () => attachFile(await pickDocument(['application/pdf']))}
            />
          </Row>
        </Stack>
      </Field>
    </Screen>
  );
}
