import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { space } from '@/theme/metrics';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';

export interface TableRow {
  key: string;
  title: string;
  /** A word under the title. */
  note?: string;
  /** A heading above this row, where a new day starts. */
  section?: string;
  picture: ReactNode;
  cells: string[];
  /** The whole row, as one stop for a screen reader. */
  spoken: string;
}

interface TableProps {
  label: string;
  columns: string[];
  rows: TableRow[];
  /** Makes the rows a list of buttons. */
  onPressRow?(key: string): void;
}

/** With large text the columns no longer fit, so each value takes a line with its name. */
export function Table({ label, columns, rows, onPressRow }: TableProps) {
  const { palette, isLargeText } = useTheme();
  const as = (role: Role) => (onPressRow ? {} : { role });
  const frame = [styles.row, isLargeText && styles.wrapping, styles.ruled, { borderColor: palette.hairline }];

  const content = ({ title, note, picture, cells }: TableRow) => (
    <>
      <View {...as('rowheader')} style={[styles.title, isLargeText && styles.line]}>
        <View style={styles.fill}>
          <Text variant="small" weight="semibold" tone="heading" tabular>
            {title}
          </Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
        {picture}
      </View>
      {cells.map((cell, index) => (
        <View key={columns[index]} {...as('cell')} style={isLargeText ? styles.line : styles.fill}>
          {isLargeText && (
            <Text variant="small" tone="muted" style={styles.fill}>
              {columns[index]}
            </Text>
          )}
          <Text
            variant="small"
            weight={index === 0 ? 'bold' : 'regular'}
            tone={index === 0 ? 'heading' : 'body'}
            align="right"
            tabular
          >
            {cell}
          </Text>
        </View>
      ))}
    </>
  );

  return (
    <View role={onPressRow ? 'group' : 'table'} aria-label={label} style={styles.table}>
      {!isLargeText && (
        <View {...as('row')} style={styles.row}>
          <View {...as('cell')} style={styles.title} />
          {columns.map((column) => (
            <View key={column} {...as('columnheader')} style={styles.heading}>
              <Text variant="caption" weight="semibold" align="right" style={styles.headingWords}>
                {column}
              </Text>
            </View>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <Fragment key={row.key}>
          {row.section ? (
            <View {...as('row')} style={frame}>
              <Text {...as('rowheader')} variant="label">
                {row.section}
              </Text>
            </View>
          ) : null}
          {onPressRow ? (
            <Touchable aria-label={row.spoken} onPress={() => onPressRow(row.key)} style={frame}>
              {content(row)}
            </Touchable>
          ) : (
            <View accessible role="row" aria-label={row.spoken} style={frame}>
              {content(row)}
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: -space.xs, marginBottom: -space.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 7 },
  wrapping: { flexWrap: 'wrap' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  title: { width: '27%', minWidth: 82, flexDirection: 'row', alignItems: 'center' },
  line: { width: '100%', flexDirection: 'row' },
  fill: { flex: 1 },
  // A long heading runs left over the empty corner, where a value never needs to.
  heading: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  headingWords: { width: 110 },
});
