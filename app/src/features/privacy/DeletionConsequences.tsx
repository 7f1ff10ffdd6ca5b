import type { DeletionPreview } from '@padel/core/contract/privacy.ts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Heading } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { OpenAmountsCard } from './OpenAmountsCard';

export function DeletionConsequences({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { counts, refundTetri, forfeitedTetri, openAmounts, hiddenClubNames } = preview;
  const kinds = (Object.keys(counts) as (keyof typeof counts)[]).filter((kind) => counts[kind] > 0);
  return (
    <>
      {openAmounts.length > 0 && <OpenAmountsCard amounts={openAmounts} />}
      {kinds.length === 0 ? (
        <Notice message={t('deletion.nothingUpcoming')} />
      ) : (
        <Card gap={8}>
          <Heading>{t('deletion.upcoming')}</Heading>
          {kinds.map((kind) => (
            <DetailRow
              key={kind}
              label={t(`deletion.counts.${kind}`)}
              value={String(counts[kind])}
            />
          ))}
          {refundTetri > 0 && (
            <DetailRow
              label={t('deletion.refund')}
              value={formatPrice(refundTetri)}
              color="success"
            />
          )}
        </Card>
      )}
      {forfeitedTetri > 0 && (
        <Notice tone="warning" message={t('deletion.forfeited', { amountTetri: forfeitedTetri })} />
      )}
      {[...new Set(hiddenClubNames)].map((clubName) => (
        <Notice key={clubName} tone="warning" message={t('deletion.clubHidden', { clubName })} />
      ))}
    </>
  );
}
