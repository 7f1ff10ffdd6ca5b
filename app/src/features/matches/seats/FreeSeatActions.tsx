import type { Match } from '@padel/core/contract/matchViews.ts';
import { getTeamIndex } from '@padel/core/domain/matches.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Globe from 'lucide-react-native/icons/globe';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { createStyles, RADIUS } from '../../../ui/theme';
import { InviteSheet } from '../invitations/InviteSheet';
import { useMatchRole } from '../useMatchRole';
import { GuestSheet } from './GuestSheet';
import { useSeating } from './useSeating';

/** The organiser's ways to fill the available seat at `seatIndex`. A pointer marks its half of the court. */
export function FreeSeatActions({ match, seatIndex }: { match: Match; seatIndex: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isUpcoming } = useMatchRole(match);
  const { takeSeat } = useSeating(match);
  const edit = useApiMutation('PATCH /matches/:matchId');
  const [openSheet, setOpenSheet] = useState<'invite' | 'guest'>();
  const closeSheet = () => setOpenSheet(undefined);
  const allowsGuest = !match.isVerifiedOnly && listFreeSeatIndexes(match).includes(seatIndex);

  const openToCity = () =>
    edit.sendRequest(
      { params: { matchId: match.id }, body: { visibility: 'open' } },
      {
        title: t('matches.openToCityTitle'),
        message: t('matches.openToCityMessage'),
        confirmLabel: t('matches.openToCity'),
      },
    );
  return (
    <View style={styles.bar}>
      <View style={[styles.pointer, { left: getTeamIndex(seatIndex) === 0 ? '25%' : '75%' }]} />
      <ActionBar
        actions={[
          {
            icon: UserRoundPlus,
            label: t('invitations.invite'),
            onPress: () => setOpenSheet('invite'),
          },
          allowsGuest && {
            icon: SquareUserRound,
            label: t('matches.seatGuest'),
            onPress: () => setOpenSheet('guest'),
          },
          isUpcoming && {
            icon: ArrowLeftRight,
            label: t('matches.moveHere'),
            onPress: () => takeSeat(seatIndex),
          },
          isUpcoming &&
            match.visibility === 'private' && {
              icon: Globe,
              label: t('matches.openToCity'),
              onPress: openToCity,
            },
        ]}
      />
      {openSheet === 'invite' && <InviteSheet match={match} onClose={closeSheet} />}
      {openSheet === 'guest' && (
        <GuestSheet match={match} seatIndex={seatIndex} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderRadius: RADIUS.control, backgroundColor: colors.surface },
  pointer: {
    position: 'absolute',
    top: -6,
    width: 14,
    height: 14,
    marginLeft: -7,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
