import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PeriodField } from '../../components/fields/PeriodField';
import { Button, IconButton } from '../../ui/Button';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';
import { Row, Stack } from '../../ui/layout/Layout';
import { Sheet } from '../../ui/overlays/Sheet';
import { Heading, Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { ExportForm } from '../clubExport/ExportForm';
import { REPORT_PRESETS, type useReportPeriod } from './useReportPeriod';

const OTHER_PRESETS = ['lastMonth', 'lastYear'] as const;

type ReportHeaderProps = ReturnType<typeof useReportPeriod> & { clubId: string };

/** The choice of a period, and the export. On a wide window it also has the screen's title. */
export function ReportHeader({
  clubId,
  period,
  presetName,
  previousPeriod,
  exportPeriod,
  choosePeriod,
}: ReportHeaderProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { formatDateRange } = useFormat();
  const [sheetName, setSheetName] = useState<'period' | 'export'>();
  const closeSheet = () => setSheetName(undefined);

  const exportAction = {
    icon: Download,
    label: t('statement.export'),
    onPress: () => setSheetName('export'),
  };
  const periodButton = (
    <Button
      icon={CalendarDays}
      label={formatDateRange(period)}
      onPress={() => setSheetName('period')}
    />
  );
  const presets = (
    <SegmentedControl
      label={t('clubReport.period')}
      options={REPORT_PRESETS.map((value) => ({ value, label: t(`clubReport.presets.${value}`) }))}
      value={presetName}
      onChange={choosePeriod}
    />
  );
  const comparison = (
    <Text variant="caption" color="textMuted">
      {t('clubReport.comparedWith', { period: formatDateRange(previousPeriod) })}
    </Text>
  );
  return (
    <>
      {isWide ? (
        <Row isWrapping style={styles.header}>
          <Stack gap={0} style={styles.title}>
            <Heading level={1} variant="largeTitle">
              {t('clubReport.title')}
            </Heading>
            {comparison}
          </Stack>
          <View style={styles.presets}>{presets}</View>
          {periodButton}
          <Button {...exportAction} />
        </Row>
      ) : (
        <Stack gap={8}>
          {presets}
          <Row>
            <Stack isFlexible>{periodButton}</Stack>
            <IconButton {...exportAction} isOutlined />
          </Row>
          {comparison}
        </Stack>
      )}
      {sheetName === 'period' && (
        <Sheet
          title={t('clubReport.period')}
          onClose={closeSheet}
          footer={<Button variant="primary" label={t('clubReport.show')} onPress={closeSheet} />}
        >
          <PeriodField presets={OTHER_PRESETS} value={period} onChange={choosePeriod} />
        </Sheet>
      )}
      {sheetName === 'export' && (
        <Sheet title={t('clubExport.title')} onClose={closeSheet}>
          <ExportForm
            clubId={clubId}
            initialTableName="payment"
            initialPeriod={exportPeriod}
            buttonVariant="primary"
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
  title: { marginRight: 'auto' },
  presets: { width: 240 },
});
