import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { confirmDiscard } from '../state/overlays';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { ModalFrame } from './ModalFrame';
import { OverlayHost } from './OverlayHost';
import { Heading } from './Text';
import { useIsWide } from './theme';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Asks before closing discards typed input. */
  isDirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet on a phone and a dialog on a wide window. It is open while it is mounted. */
export function Sheet({ title, onClose, isDirty, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <ModalFrame label={title} onClose={requestClose} isCentered={isWide} overlay={<OverlayHost />}>
      <Row style={styles.header}>
        <Heading isFlexible>{title}</Heading>
        <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack gap={16} style={styles.content}>
          {children}
        </Stack>
      </ScrollView>
      {footer ? (
        <Stack gap={8} style={styles.content}>
          {footer}
        </Stack>
      ) : null}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 16, paddingRight: 4, paddingVertical: 4 },
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
});
