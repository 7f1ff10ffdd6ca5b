import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

/** The player's balance at each club. Renders nothing for a player without credit. */
export function OwnCreditSection() {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const navigation = useAppNavigation();
  const credits = useApiQuery('GET /me/credits', {}).data?.items;
  if (!credits?.length) return null;
  return (
    <Section title={t('credit.own')}>
      <ListCard>
        {credits.map(({ clubId, clubName, creditTetri, needsLinkConfirmation }) => (
          <ListRow
            key={clubId}
            label={clubName}
            isStrong
            description={t(needsLinkConfirmation ? 'credit.ownUnconfirmed' : 'credit.ownHint')}
            trailing={
              <Text
                variant="heading"
                color={needsLinkConfirmation ? 'textMuted' : 'success'}
                style={styles.amount}
              >
                {formatPrice(creditTetri)}
              </Text>
            }
            onPress={() => navigation.navigate('Club', { clubId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
