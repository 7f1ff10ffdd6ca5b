import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Stack } from '../layout/Layout';
import { createStyles, RADIUS } from '../theme';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, { width: '55%' }]} />
          <View style={[styles.line, { width: '85%' }]} />
          <View style={[styles.line, { width: '35%' }]} />
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  line: { height: 16, borderRadius: RADIUS.small, backgroundColor: colors.border },
}));
