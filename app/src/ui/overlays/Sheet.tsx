import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../state/overlays';
import { IconButton } from '../Button';
import { FormScrollView } from '../layout/FormScrollView';
import { Row, Stack } from '../layout/Layout';
import { Heading } from '../Text';
import { createStyles, PaletteContext, useIsWide } from '../theme';
import { ModalFrame } from './ModalFrame';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Asks before closing discards typed input. */
  isDirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

function SheetPanel({ title, onClose, isDirty, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <ModalFrame label={title} onClose={requestClose} isCentered={isWide}>
      <Row style={styles.header}>
        <Heading isFlexible style={styles.title}>
          {title}
        </Heading>
        <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
      </Row>
      <FormScrollView>
        <Stack gap={16} style={styles.content}>
          {children}
        </Stack>
      </FormScrollView>
      {footer ? (
        <Stack gap={8} style={[styles.content, styles.footer]}>
          {footer}
        </Stack>
      ) : null}
    </ModalFrame>
  );
}

/** A bottom sheet on a phone and a dialog on a wide window. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  // On a phone the frame would get the opener's palette, and the hosted content the default one.
  return (
    <PaletteContext value="default">
      <SheetPanel {...props} />
    </PaletteContext>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingLeft: 16, paddingRight: 4, paddingVertical: 4 },
  title: { paddingVertical: 8 },
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
  footer: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
}));
