import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Tabs } from '../../ui/fields/Tabs';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { RefundCard } from './RefundCard';

export function RefundsSection() {
  const { t } = useTranslation();
  const [isClosed, setIsClosed] = useState(false);
  const query = useApiList('GET /admin/failing-refunds', { query: { isClosed } });
  return (
    <ConsoleScreen title={t('failingRefunds.title')}>
      <Tabs
        label={t('failingRefunds.title')}
        options={[
          { value: false, label: t('failingRefunds.open') },
          { value: true, label: t('failingRefunds.closed') },
        ]}
        value={isClosed}
        onChange={setIsClosed}
      />
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <>
              <Notice
                tone={isClosed ? 'primary' : 'warning'}
                message={t(isClosed ? 'failingRefunds.closedHint' : 'failingRefunds.warning')}
              />
              {items.map((refund) => (
                <RefundCard
                  key={refund.refundId}
                  refund={refund}
                  onClosed={() => setIsClosed(true)}
                />
              ))}
            </>
          ) : (
            <EmptyState
              icon={Undo2}
              title={t(isClosed ? 'failingRefunds.noClosed' : 'failingRefunds.empty')}
              message={isClosed ? undefined : t('failingRefunds.emptyHint')}
            />
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </ConsoleScreen>
  );
}
