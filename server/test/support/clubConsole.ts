/** Returns a client of `user` that adds `clubId` to the path parameters of every request. */
export function createConsoleClient(user, clubId) {
  const addClubId = (input) => ({ ...input, params: { clubId, ...input?.params } });
  const callApi = (routeKey, input?) => user.callApi(routeKey, addClubId(input));
  return {
    callApi,
    sendRequest: (routeKey, input?) => user.sendRequest(routeKey, addClubId(input)),
    getSettings: () => callApi('GET /clubs/:clubId/settings'),
    getTeam: () => callApi('GET /clubs/:clubId/team'),
    invitePhone: (phone, role?) =>
      callApi('POST /clubs/:clubId/invitations', { body: { phone, role } }),
  };
}

export async function createManagedClub(scenario, clubOptions?) {
  const club = await scenario.createClub(clubOptions);
  const manager = await scenario.createManager(club);
  return { club, manager, client: createConsoleClient(manager, club.id) };
}
