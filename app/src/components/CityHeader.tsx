import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { useUserId } from '../state/session';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/fields/SegmentedControl';
import { SelectSheet } from '../ui/fields/Select';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/layout/Layout';
import { Heading, Text } from '../ui/Text';
import { MIN_TOUCH_SIZE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useCityChoice, useSportChoice } from './choices';
import { InboxButton } from './InboxButton';

/** The header of a list tab: the city and sport that all lists share, and the inbox. */
export function CityHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const cityChoice = useCityChoice();
  const sportChoice = useSportChoice();
  const [isCityOpen, setIsCityOpen] = useState(false);
  const cityName = cityChoice.options.find(({ value }) => value === cityChoice.value)?.label ?? '';
  return (
    <Stack gap={0} style={styles.header}>
      <Row justify="space-between">
        <Heading level={1} variant="largeTitle">
          {title}
        </Heading>
        {userId ? (
          <InboxButton />
        ) : (
          <Button
            variant="plain"
            icon={LogIn}
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </Row>
      <Row justify="space-between" gap={0} isWrapping style={styles.filterRow}>
        <Touchable
          aria-label={`${cityChoice.label}: ${cityName}`}
          onPress={() => setIsCityOpen(true)}
          style={styles.city}
        >
          <Text variant="bodyStrong" color="textMuted">
            {cityName}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" size={16} />
        </Touchable>
        <SegmentedControl {...sportChoice} />
      </Row>
      {isCityOpen && <SelectSheet {...cityChoice} onClose={() => setIsCityOpen(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 16, paddingRight: 8, paddingVertical: 8 },
  city: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  filterRow: { paddingRight: 8 },
});
