import type { Refusal } from '@padel/core/domain/refusals.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateRefusal } from '../api/RequestError';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { Row } from '../ui/layout/Layout';

/** Returns the button that opens the list in which the user frees some of the limit. */
function useListButton(code: Refusal['code'] | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookings = { label: t('bookings.mine'), onPress: () => navigation.navigate('Agenda') };
  const matches = {
    label: t('limits.myMatches'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Matches', params: { view: 'current' } }),
  };
  const tournaments = {
    label: t('limits.myTournaments'),
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Tournaments', params: { period: 'mine' } }),
  };
  const buttonByCode: Partial<Record<Refusal['code'], { label: string; onPress: () => void }>> = {
    unpaid_limit_reached: bookings,
    unpaid_hours_limit_reached: bookings,
    enrollment_limit_reached: bookings,
    match_limit_reached: matches,
    seat_limit_reached: matches,
    tournament_limit_reached: tournaments,
    court_tournament_limit_reached: tournaments,
    organised_tournament_limit_reached: tournaments,
    entry_limit_reached: tournaments,
  };
  return code && buttonByCode[code];
}

/** Says why the action below it would be refused. `children` are alternative actions. */
export function LimitNotice({
  refusal,
  children,
}: {
  refusal: Refusal | null | undefined;
  children?: ReactNode;
}) {
  const listButton = useListButton(refusal?.code);
  if (!refusal) return null;
  return (
    <Notice tone="warning" message={translateRefusal(refusal)}>
      {listButton && (
        <Row gap={8} isWrapping>
          {children}
          <Button {...listButton} />
        </Row>
      )}
    </Notice>
  );
}
