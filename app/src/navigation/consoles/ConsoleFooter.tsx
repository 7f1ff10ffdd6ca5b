import { useNavigationState } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Avatar } from '../../ui/Avatar';
import { Row, Stack } from '../../ui/layout/Layout';
import { NavigationItem } from '../../ui/layout/NavigationItems';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

/** The sidebar's exit and the signed-in user. A console opened from Administration returns there. */
export function ConsoleFooter({
  roleName,
  isCollapsed,
}: {
  roleName: string;
  isCollapsed: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const me = useMe().data;
  const isFromAdmin = useNavigationState(({ routes }) => routes.at(-2)?.name === 'Admin');
  return (
    <>
      <NavigationItem
        icon={ArrowLeft}
        label={t(isFromAdmin ? 'common.back' : 'common.backToApp')}
        isCollapsed={isCollapsed}
        onPress={() =>
          isFromAdmin ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Profile' })
        }
      />
      {me && (
        <Row padding={4}>
          <Avatar user={me} size={36} />
          {!isCollapsed && (
            <Stack gap={0} isFlexible>
              <Text variant="captionStrong">{formatName(me)}</Text>
              <Text variant="caption" color="textMuted">
                {roleName}
              </Text>
            </Stack>
          )}
        </Row>
      )}
    </>
  );
}
