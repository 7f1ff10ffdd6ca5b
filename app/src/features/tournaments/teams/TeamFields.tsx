import { countSpots } from '@padel/core/domain/tournaments/formats.ts';
import { estimateSchedule, GAME_MINUTES } from '@padel/core/domain/tournaments/teams/estimates.ts';
import { countTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';
import {
  fitDrawSettings,
  GAME_LENGTHS,
  hasTwoSemiFinals,
  listGroupCounts,
  listQualifierCounts,
  TEAM_LIMITS,
} from '@padel/core/domain/tournaments/teams/teamSettings.ts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { ChipField } from '../../../ui/fields/Chip';
import { Stepper } from '../../../ui/fields/Stepper';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ListCard } from '../../../ui/layout/List';
import type { FormValues, TournamentForm } from '../form/formValues';
import {
  type PlayFieldsProps,
  PointsField,
  type SizeFieldsProps,
  toNumberOptions,
} from '../form/RoundFields';

/** Applies `change`, and adapts the settings that it makes invalid. */
function updateSettings({ values, updateValues }: TournamentForm, change: Partial<FormValues>) {
  const changedValues = { ...values, ...change };
  updateValues({ ...change, ...fitDrawSettings(changedValues, countSpots(changedValues)) });
}

export function TeamCountFields({ form, entries }: SizeFieldsProps) {
  const { t } = useTranslation();
  const { teamSize } = form.values;
  const teamCount = countSpots(form.values);
  return (
    <>
      <ChipField
        {...form.bindField('teamSize')}
        label={t('teams.form.teamSize')}
        options={[2, 1].map((value) => ({
          value,
          label: t(value === 1 ? 'teams.form.singles' : 'teams.form.pairs'),
        }))}
        onChange={(size) => updateSettings(form, { teamSize: size, maxPlayers: teamCount * size })}
      />
      <Stepper
        {...form.bindField('maxPlayers')}
        label={t(teamSize === 1 ? 'tournaments.form.maxPlayers' : 'teams.form.teamCount')}
        min={Math.max(TEAM_LIMITS.minCount, countTeams(entries))}
        max={TEAM_LIMITS.maxCount}
        value={teamCount}
        onChange={(count) => updateSettings(form, { maxPlayers: count * teamSize })}
      />
    </>
  );
}

type EstimateProps = Parameters<typeof estimateSchedule>[0] & {
  teamCount: number;
  courtCount: number;
  bookedMinutes: number;
};

/** Memoized, because the estimate plays a whole tournament. */
const DurationEstimate = memo(
  ({ teamCount, courtCount, bookedMinutes, ...settings }: EstimateProps) => {
    const { t } = useTranslation();
    const estimate = estimateSchedule(settings, teamCount, courtCount);
    const message = t('teams.form.estimate', {
      ...estimate,
      gameMinutes: GAME_MINUTES[settings.gameLength],
    });
    if (estimate.totalMinutes <= bookedMinutes) return <Notice message={message} />;
    return (
      <Notice
        tone="warning"
        title={t('teams.form.tooLong', { minutes: bookedMinutes })}
        message={message}
      />
    );
  },
);

export function TeamRuleFields({ form, courtCount }: PlayFieldsProps) {
  const { t } = useTranslation();
  const { values, bindField } = form;
  const { teamSize, groupCount, qualifiersPerGroup, hasThirdPlaceGame, gameLength } = values;
  const settings = { teamSize, groupCount, qualifiersPerGroup, hasThirdPlaceGame, gameLength };
  const teamCount = countSpots(values);
  return (
    <>
      <ChipField
        {...bindField('groupCount')}
        label={t('teams.tabs.groups')}
        options={listGroupCounts(teamCount).map((value) => ({
          value,
          label: value > 0 ? String(value) : t('teams.form.noGroups'),
        }))}
        onChange={(count) => updateSettings(form, { groupCount: count })}
      />
      {groupCount > 0 && (
        <ChipField
          {...bindField('qualifiersPerGroup')}
          label={t('teams.form.qualifiers')}
          options={toNumberOptions(listQualifierCounts(groupCount))}
          onChange={(count) => updateSettings(form, { qualifiersPerGroup: count })}
        />
      )}
      <ChipField
        {...bindField('gameLength')}
        label={t('teams.form.gameLength')}
        options={GAME_LENGTHS.map((value) => ({
          value,
          label: t(`teams.gameLengths.${value}`, { pointsPerGame: values.pointsPerGame }),
        }))}
      />
      {gameLength === 'points' && <PointsField form={form} />}
      {hasTwoSemiFinals(settings, teamCount) && (
        <ListCard>
          <SwitchRow {...bindField('hasThirdPlaceGame')} label={t('teams.form.thirdPlace')} />
        </ListCard>
      )}
      {courtCount > 0 && (
        <DurationEstimate
          {...settings}
          teamCount={teamCount}
          courtCount={courtCount}
          bookedMinutes={values.durationMinutes}
        />
      )}
    </>
  );
}
