import type { MatchSeat } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
import { findPartnerSeat, swapSeats } from '@padel/core/domain/matchTeams.ts';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../../state/session';
import { ChipField } from '../../../ui/fields/Chip';
import { useSeatNames } from '../useSeatNames';

type PartnerFieldProps = { seats: readonly MatchSeat[]; onChange: (seats: MatchSeat[]) => void };

/** Corrects the teams of a full doubles match. The viewer, or else the first player, keeps their side. */
export function PartnerField({ seats, onChange }: PartnerFieldProps) {
  const { t } = useTranslation();
  const { getShortName } = useSeatNames(seats);
  const ownSeat = findPlayerSeat(seats, useUserId());
  const fixedSeat = ownSeat ?? seats[0];
  const partnerSeat = fixedSeat && findPartnerSeat(seats, fixedSeat.occupantId);
  if (!fixedSeat || !partnerSeat) return null;
  return (
    <ChipField
      label={
        ownSeat
          ? t('results.ownPartner')
          : t('results.partnerOf', { name: getShortName(fixedSeat) })
      }
      options={seats
        .filter((seat) => seat !== fixedSeat)
        .map((seat) => ({ value: seat.occupantId, label: getShortName(seat) }))
        .sort((first, second) => first.label.localeCompare(second.label))}
      value={partnerSeat.occupantId}
      onChange={(occupantId) => {
        const { seatIndex } = seats.find((seat) => seat.occupantId === occupantId) ?? partnerSeat;
        onChange(swapSeats(seats, partnerSeat.seatIndex, seatIndex));
      }}
    />
  );
}
