import type { AdminCity } from '@padel/core/contract/admin.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { useLanguage } from '../../state/language';
import { QueryView } from '../../ui/feedback/QueryView';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { ListCard } from '../../ui/layout/List';
import { Text } from '../../ui/Text';

function CityRow({ city }: { city: AdminCity }) {
  const { t } = useTranslation();
  const name = city.names[useLanguage()];
  const update = useApiMutation('PATCH /admin/cities/:cityId');

  function setActive(isActive: boolean) {
    const confirmation = {
      title: name,
      message: t('admin.cities.deactivateMessage'),
      confirmLabel: t('admin.cities.deactivate'),
      isDestructive: true,
    };
    const input = { params: { cityId: city.id }, body: { isActive } };
    return update.sendRequest(input, isActive ? undefined : confirmation);
  }
  return (
    <SwitchRow
      label={name}
      description={t('admin.cities.clubCount', { clubCount: city.activeClubCount })}
      value={city.isActive}
      onChange={setActive}
    />
  );
}

export function CitiesSection() {
  const { t } = useTranslation();
  const query = useApiQuery('GET /admin/cities', {});
  return (
    <ConsoleScreen title={t('admin.cities.title')}>
      <Text color="textMuted">{t('admin.cities.hint')}</Text>
      <QueryView query={query}>
        {({ items }) => (
          <ListCard>
            {items.map((city) => (
              <CityRow key={city.id} city={city} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </ConsoleScreen>
  );
}
