type CityIds = Readonly<{
  /** The city that was chosen on this device. */
  viewedCityId: string | undefined;
  homeCityId: string | null | undefined;
}>;

/** Returns the city that the lists show. An inactive one falls back to the first, until the user chooses. */
export function resolveViewedCity<City extends { id: string }>(
  activeCities: readonly City[],
  { viewedCityId, homeCityId }: CityIds,
): { city: City | undefined; isChoiceRequired: boolean } {
  const cityId = viewedCityId ?? homeCityId;
  const city = activeCities.find(({ id }) => id === cityId) ?? activeCities[0];
  return { city, isChoiceRequired: Boolean(cityId && city && city.id !== cityId) };
}
