import type { Call } from '@padel/core/contract/calls.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { PhoneLink } from '../../components/PhoneLink';
import { formatCustomerName, getCustomerContact } from '../../components/texts/customerText';
import { describeOrderSubject } from '../../components/texts/orderText';
import { FilterCheckbox } from '../../ui/fields/FilterCheckbox';
import { Row, Stack } from '../../ui/layout/Layout';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import type { Activity } from './useActivity';

function ContactRow({ name, phone }: Call['others'][number]) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!phone) return null;
  return (
    <Stack gap={0} align="flex-start" style={styles.contact}>
      <Text variant="caption">{t('calls.contact', { name })}</Text>
      <PhoneLink phone={phone} />
    </Stack>
  );
}

function CallRow({ clubId, call }: { clubId: string; call: Call }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const update = useApiMutation('PUT /clubs/:clubId/calls/:callId');
  const { order, others, isCustomerReached } = call;
  const otherNames = others.flatMap((other) => (other.phone ? [] : other.name));
  const needsCustomer = !isCustomerReached || otherNames.length > 0;
  const name = formatCustomerName(t, getCustomerContact(order));
  return (
    <Stack role="group" aria-label={name} gap={2}>
      <Text variant="bodyStrong">{name}</Text>
      {!call.isCalled && (
        <>
          <Text variant="caption">
            {joinDetails(formatDayAndTime(order.startsAt), describeOrderSubject(t, order))}
          </Text>
          <Text variant="caption" color="warning">
            {joinDetails(t(`calls.topics.${call.topic}`), call.text)}
          </Text>
          {otherNames.length > 0 && (
            <Text variant="caption" color="warning">
              {t(isCustomerReached ? 'calls.onlyOthers' : 'calls.others', {
                names: otherNames.join(', '),
              })}
            </Text>
          )}
        </>
      )}
      <Row gap={0} columnGap={8} justify="space-between" isWrapping>
        {needsCustomer && order.customerPhone ? (
          <PhoneLink phone={order.customerPhone} />
        ) : (
          <Text variant="caption">{t(needsCustomer ? 'customers.noPhone' : 'calls.reached')}</Text>
        )}
        <FilterCheckbox
          label={t('calls.called')}
          value={call.isCalled}
          onChange={(isCalled) =>
            void update.sendRequest({ params: { clubId, callId: call.id }, body: { isCalled } })
          }
        />
      </Row>
      {!call.isCalled && others.map((other, index) => <ContactRow key={index} {...other} />)}
    </Stack>
  );
}

export function CallList({ clubId, query }: { clubId: string; query: Activity['callQuery'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!query.data?.items.length) return null;
  const count = query.data.uncalledCount;
  return (
    <Stack gap={8} style={styles.list}>
      <StatusText
        icon={Phone}
        color="warning"
        label={count > 0 ? t('calls.title', { count }) : t('calls.allCalled')}
      />
      {query.data.items.map((call) => (
        <CallRow key={call.id} clubId={clubId} call={call} />
      ))}
      <ShowMoreButton query={query} />
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  contact: { paddingBottom: 12 },
  list: {
    marginHorizontal: 8,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingTop: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningSubtle,
  },
}));
