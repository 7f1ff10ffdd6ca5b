import type { Me } from '@padel/core/contract/profiles.ts';
import { HEADER_HEIGHT } from '@padel/core/design/tokens.ts';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InboxButton } from '../../components/InboxButton';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { useCityName } from '../players/useCityName';

export function ProfileHeader({ me }: { me: Me }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const cityName = useCityName(me.cityId);
  return (
    <Row gap={0} style={styles.header}>
      <Touchable onPress={() => navigation.navigate('EditProfile')} style={styles.identity}>
        <Avatar user={me} size={MIN_TOUCH_SIZE} />
        <Stack gap={0} isFlexible>
          <Heading level={1} variant="title" numberOfLines={1}>
            {formatName(me)}
          </Heading>
          <Text variant="caption" color="textMuted">
            {cityName}
          </Text>
        </Stack>
      </Touchable>
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingLeft: 16, paddingRight: 8 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
