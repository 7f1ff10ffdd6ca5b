import { Card, Row, Section, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { type ColorName, createStyles, useIsWide } from '../../ui/theme';

type StatusCell = Readonly<{ text: string | null; color?: ColorName; detail?: string | null }>;

type StatusTableProps = {
  title: string;
  columnLabels: readonly string[];
  /** The first cell names its row. */
  rows: readonly (readonly StatusCell[])[];
};

function CellContent({
  cell,
  label,
  isName,
}: {
  cell: StatusCell;
  label?: string;
  isName: boolean;
}) {
  return (
    <>
      <Row justify="space-between" isWrapping gap={2}>
        {label ? (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        ) : null}
        <Text variant={isName || cell.color ? 'bodyStrong' : 'body'} color={cell.color}>
          {cell.text ?? '—'}
        </Text>
      </Row>
      {cell.detail ? (
        <Text
          variant="caption"
          color="textMuted"
          selectable
          style={label ? { textAlign: 'right' } : undefined}
        >
          {cell.detail}
        </Text>
      ) : null}
    </>
  );
}

/** On a narrow window, each row stacks its labelled cells and omits the empty ones. */
export function StatusTable({ title, columnLabels, rows }: StatusTableProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const getCellStyle = (index: number) =>
    isWide && { flex: index === columnLabels.length - 1 ? 2 : 1 };
  return (
    <Section title={title}>
      <Card role="table" aria-label={title} gap={0} padding={0}>
        {isWide && (
          <Row role="row" gap={16} style={styles.row}>
            {columnLabels.map((label, index) => (
              <Text
                key={label}
                role="columnheader"
                variant="caption"
                color="textMuted"
                style={getCellStyle(index)}
              >
                {label}
              </Text>
            ))}
          </Row>
        )}
        {rows.map((cells, rowIndex) => (
          <Stack
            key={rowIndex}
            role="row"
            gap={isWide ? 16 : 4}
            style={[
              styles.row,
              isWide && styles.wideRow,
              (isWide || rowIndex > 0) && styles.separator,
            ]}
          >
            {cells.map((cell, index) =>
              isWide || cell.text ? (
                <Stack key={index} role="cell" gap={0} style={getCellStyle(index)}>
                  <CellContent
                    cell={cell}
                    isName={index === 0}
                    label={isWide || index === 0 ? undefined : columnLabels[index]}
                  />
                </Stack>
              ) : null,
            )}
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  wideRow: { flexDirection: 'row' },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
