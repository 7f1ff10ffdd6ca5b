export function TournamentResultsSection(_props: { userId: string }) {
  return null;
}
