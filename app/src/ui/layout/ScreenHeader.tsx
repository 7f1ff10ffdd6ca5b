import { HEADER_HEIGHT } from '@padel/core/design/tokens.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { Heading, Text } from '../Text';
import { createStyles, RADIUS } from '../theme';
import { Row, Stack } from './Layout';

type ScreenHeaderProps = {
  title: string | undefined;
  subtitle: string | undefined;
  actions: ReactNode;
  onBack: (() => void) | undefined;
  hasLargeTitle: boolean;
  /** Hides the title, and puts the buttons on discs that contrast with any cover. */
  isOverCover: boolean;
};

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
  hasLargeTitle,
  isOverCover,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const discStyle = isOverCover && styles.disc;
  return (
    <Row
      gap={4}
      justify="flex-end"
      style={[styles.header, onBack && styles.withBack, isOverCover && styles.overCover]}
    >
      {onBack && (
        <View style={[styles.back, discStyle]}>
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
        </View>
      )}
      {title && !isOverCover ? (
        <Stack gap={0} isFlexible>
          <Heading level={1} variant={hasLargeTitle ? 'largeTitle' : 'heading'} numberOfLines={2}>
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      ) : null}
      <Row gap={4} style={discStyle}>
        {actions}
      </Row>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    minHeight: HEADER_HEIGHT,
    padding: 8,
    paddingLeft: 16,
    backgroundColor: colors.background,
  },
  withBack: { paddingLeft: 8 },
  overCover: { backgroundColor: 'transparent', pointerEvents: 'box-none' },
  back: { marginRight: 'auto' },
  disc: { borderRadius: RADIUS.round, backgroundColor: colors.surface },
}));
