import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View, VirtualizedList } from 'react-native';

import { size, space, typeScale, useTheme } from '@/components/theme';

import { Frame } from './layout';
import { Text } from './Text';

export interface TableColumn {
  title: string;
  spokenTitle?: string;
  /** The longest cell or title, in characters. */
  characters: number;
  align?: 'left' | 'right';
}

export interface TableProps {
  label: string;
  columns: readonly TableColumn[];
  rowCount: number;
  /** A row's cells. Called only for rows near the view. */
  row: (index: number) => readonly string[];
  /** A row to stress, such as the one that holds the answer. */
  markedRow?: number;
  testID?: string;
}

const ROWS_IN_VIEW = 12;
/** Up to this many rows are laid out whole, with no scrolling of their own. */
const SHORT_TABLE = 16;

/** Numbers in columns. It scrolls sideways when wide, and is virtualised when long. */
export function Table({
  label,
  columns,
  rowCount,
  row,
  markedRow,
  testID,
}: TableProps): ReactElement {
  const { colors, fontScale, advance } = useTheme();
  const rowHeight = Math.ceil(typeScale.numberSmall.line * fontScale) + space.md;
  const cellStyles = columns.map(({ characters, align = 'right' }) => ({
    width: Math.ceil(characters * advance('numberSmall')) + 2 * space.sm + 1,
    flexGrow: 1,
    paddingHorizontal: space.sm,
    textAlign: align,
  }));
  const names = columns.map(({ title, spokenTitle }) => spokenTitle ?? title);

  const renderRow = (index: number): ReactElement => {
    const cells = row(index);
    return (
      <View
        key={index}
        role="row"
        aria-rowindex={index + 2}
        // Phones have no tables, so each row is read whole, with its column names.
        {...(Platform.OS !== 'web' && {
          accessible: true,
          'aria-label': cells.map((cell, at) => `${names[at]}: ${cell}`).join(', '),
        })}
        style={[
          styles.row,
          { height: rowHeight, borderColor: colors.hairline },
          index === markedRow && { backgroundColor: colors.raised },
        ]}
      >
        {cells.map((cell, at) => (
          <Text key={at} role="cell" variant="numberSmall" numberOfLines={1} style={cellStyles[at]}>
            {cell}
          </Text>
        ))}
      </View>
    );
  };

  return (
    <Frame testID={testID}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View role="table" aria-label={label} aria-rowcount={rowCount + 1} style={styles.grow}>
          <View role="row" style={[styles.header, { backgroundColor: colors.raised }]}>
            {columns.map(({ title, align }, at) => (
              <Text
                key={at}
                role="columnheader"
                aria-label={names[at]}
                variant="label"
                keepCase
                // A title may use the padding on its ragged side.
                style={[
                  cellStyles[at],
                  align === 'left' ? { paddingRight: 0 } : { paddingLeft: 0 },
                ]}
              >
                {title}
              </Text>
            ))}
          </View>
          {rowCount <= SHORT_TABLE ? (
            Array.from({ length: rowCount }, (_, index) => renderRow(index))
          ) : (
            <VirtualizedList<number>
              role="rowgroup"
              tabIndex={0}
              nestedScrollEnabled
              data={row}
              getItemCount={() => rowCount}
              getItem={(_, index) => index}
              keyExtractor={String}
              getItemLayout={(_, index) => ({
                index,
                length: rowHeight,
                offset: index * rowHeight,
              })}
              renderItem={({ item }) => renderRow(item)}
              initialNumToRender={ROWS_IN_VIEW + 1}
              windowSize={5}
              // Half a row shows that there is more.
              style={{ height: (ROWS_IN_VIEW / fontScale + 0.5) * rowHeight, flexGrow: 0 }}
            />
          )}
        </View>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: size.line },
});
