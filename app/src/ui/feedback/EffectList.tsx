import type { Effect } from '@padel/core/contract/effects.ts';
import type { CancellationOutcome } from '@padel/core/contract/orderViews.ts';
import { describeCancellation } from '@padel/core/i18n/cancellations.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row, Stack } from '../layout/Layout';
import { Text } from '../Text';
import { Notice } from './Notice';

const COLLAPSED_EFFECT_COUNT = 6;

function addOutcomes(a: CancellationOutcome, b: CancellationOutcome): CancellationOutcome {
  return {
    feeTetri: a.feeTetri + b.feeTetri,
    dueTetri: a.dueTetri + b.dueTetri,
    returns: a.returns.concat(b.returns),
  };
}

/** What a write would do, one line each, and the money of all its cancellations together. */
export function EffectList({ effects = [] }: { effects: readonly Effect[] | undefined }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (effects.length === 0) return null;

  const visibleEffects = isExpanded ? effects : effects.slice(0, COLLAPSED_EFFECT_COUNT);
  const outcomes = effects.flatMap(({ outcome }) => outcome ?? []);
  const totalOutcome = outcomes.length > 0 && outcomes.reduce(addOutcomes);
  return (
    <Stack gap={12}>
      <Stack role="list" gap={8}>
        {visibleEffects.map(({ type, params }, index) => (
          <Row key={index} role="listitem" align="flex-start" gap={8}>
            <Text aria-hidden>•</Text>
            <Stack isFlexible>
              <Text>
                {t(`effects.${type}`, {
                  replace: { ...params, name: params.name ?? t('common.unnamedPlayer') },
                })}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      {visibleEffects.length < effects.length && (
        <Button
          variant="plain"
          label={t('effectList.showAll', { effectCount: effects.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {totalOutcome && (
        <Notice
          tone={totalOutcome.feeTetri > 0 ? 'warning' : 'primary'}
          title={describeCancellation(t, totalOutcome)}
        />
      )}
    </Stack>
  );
}
