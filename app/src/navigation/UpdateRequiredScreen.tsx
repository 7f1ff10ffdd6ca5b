import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { openExternalUrl } from '../platform/links';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/StateViews';
import { createStyles } from '../ui/theme';

/** Replaces the navigator in a build that the server no longer supports. */
export function UpdateRequiredScreen({ storeUrl }: { storeUrl: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={Download} title={t('appUpdate.title')} message={t('appUpdate.message')}>
          <Button
            variant="primary"
            label={t('appUpdate.openStore')}
            onPress={() => openExternalUrl(storeUrl)}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
