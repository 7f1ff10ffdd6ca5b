import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../state/connection';
import { Button, type ButtonProps } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

type PendingActionRowProps = {
  leading: ReactNode;
  title: string;
  description: string;
  /** Opens the subject, where the other answers are. */
  onOpen?: () => void;
  /** `AnswerButton`s. */
  children: ReactNode;
};

export function PendingActionRow({
  leading,
  title,
  description,
  onOpen,
  children,
}: PendingActionRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <View aria-hidden>{leading}</View>
      <Stack gap={0} isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Stack>
    </>
  );
  return (
    <Row role="listitem" justify="flex-end" isWrapping style={styles.row}>
      {onOpen ? (
        <Touchable onPress={onOpen} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <Row style={styles.buttons}>{children}</Row>
    </Row>
  );
}

export function AnswerButton(button: ButtonProps) {
  const isOnline = useIsOnline();
  return <Button variant="subtle" {...button} isDisabled={!isOnline || button.isDisabled} />;
}

/** Replaces the avatar in a row that has no person. */
export function IconDisc({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon icon={icon} color="warning" size={20} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 12, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  buttons: { maxWidth: '100%', flexWrap: 'wrap', justifyContent: 'flex-end' },
  disc: { padding: 10, borderRadius: RADIUS.round, backgroundColor: colors.warningSubtle },
}));
