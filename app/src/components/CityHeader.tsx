import { HEADER_HEIGHT } from '@padel/core/design/tokens.ts';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { useLanguage } from '../state/language';
import { useUserId } from '../state/session';
import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/layout/Layout';
import { Heading } from '../ui/Text';
import { useIsCompact } from '../ui/theme';
import { SportAndCityPicker } from './fields/SportAndCityPicker';
import { InactiveCityNotice } from './InactiveCityNotice';
import { InboxButton } from './InboxButton';

function SignInButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const button = { label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') };
  return useIsCompact() ? (
    <IconButton {...button} icon={LogIn} color="primary" />
  ) : (
    <Button {...button} variant="plain" />
  );
}

export function FilterRow({ children }: { children: ReactNode }) {
  return <View style={styles.filterRow}>{children}</View>;
}

/** The header of a list tab: the sport and city that all lists share, and the inbox. `children` is the filter row. */
export function CityHeader({ title, children }: { title: string; children?: ReactNode }) {
  const userId = useUserId();
  const isCompact = useIsCompact();
  // The Georgian titles do not fit beside the controls at the large size.
  const isTitleSmall = useLanguage() === 'ka' || isCompact;
  return (
    <>
      <Row gap={0} style={styles.titleRow}>
        <Heading
          level={1}
          variant={isTitleSmall ? 'title' : 'largeTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isFlexible
        >
          {title}
        </Heading>
        <SportAndCityPicker />
        {userId ? <InboxButton /> : <SignInButton />}
      </Row>
      <InactiveCityNotice />
      {children ? <FilterRow>{children}</FilterRow> : null}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: HEADER_HEIGHT, paddingLeft: 16, paddingRight: 8 },
  filterRow: { paddingHorizontal: 16, paddingBottom: 8 },
});
