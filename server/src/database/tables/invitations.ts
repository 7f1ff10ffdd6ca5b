/** What a player can be invited to, or wait for a seat in. */
export type JoinableKind = 'match' | 'class' | 'tournament';

type CandidateRow = {
  subjectKind: JoinableKind;
  subjectId: string;
  userId: string;
  createdAt: Date;
};

export type InvitationTables = {
  invitations: CandidateRow & { inviterId: string };
  seatSubscriptions: CandidateRow;
};
