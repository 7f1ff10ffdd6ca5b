import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Stack gap={0}>
      <Text variant="caption" color="textMuted" isCentered>
        {t('legal.consent')}
      </Text>
      <Row gap={0} justify="center" isWrapping>
        <Button
          variant="plain"
          label={t('legal.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          variant="plain"
          label={t('legal.privacyPolicy')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </Row>
    </Stack>
  );
}
