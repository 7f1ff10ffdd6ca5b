import type { PlayerProfile } from '@padel/core/contract/players.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Avatar } from '../../ui/Avatar';
import { Row, Section, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';

/** Three such names usually fit one line of a phone. */
const NAME_LENGTH = 10;

export function BestPartnersSection({
  profile: { bestPartners, sport },
}: {
  profile: PlayerProfile;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  if (bestPartners.length === 0) return null;
  const names = formatDistinctNames(bestPartners.map(formatName), NAME_LENGTH);
  return (
    <Section title={t('players.bestPartners')}>
      <Row isWrapping>
        {bestPartners.map((partner, index) => (
          <Touchable
            key={partner.id}
            onPress={() => navigation.push('Player', { userId: partner.id, sport })}
            style={styles.partner}
          >
            <View aria-hidden>
              <Avatar user={partner} />
            </View>
            <Stack gap={0}>
              <Text variant="bodyStrong">{names[index]}</Text>
              <Text variant="caption" color="textMuted">
                {t('players.wonTogether', {
                  winCount: partner.winCount,
                  matchCount: partner.matchCount,
                })}
              </Text>
            </Stack>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  partner: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
