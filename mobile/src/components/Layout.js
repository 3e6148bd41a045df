import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { space } from '../theme';

const gaps = StyleSheet.create({
  none: {},
  ...Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cells: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1 },
});

export const Stack = ({ gap = 'md', grow, style, ...props }) => (
  <View style={[gaps[gap], grow && styles.grow, style]} {...props} />
);

export const Row = ({ gap = 'sm', wrap, spread, top, style, ...props }) => (
  <Stack
    gap={gap}
    style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    {...props}
  />
);

/** Children in rows of `columns` equal cells. */
export function Grid({ columns = 2, gap = 'sm', children }) {
  const cells = Children.toArray(children);
  return (
    <Stack gap={gap}>
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <View key={row} style={[styles.cells, gaps[gap]]}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} style={styles.grow}>
              {cells[row * columns + column]}
            </View>
          ))}
        </View>
      ))}
    </Stack>
  );
}

/** Side by side on a desktop, stacked on a phone. */
export function Columns({ children }) {
  const { wide } = useLayout();
  return (
    <Stack gap="xl" style={wide && styles.cells}>
      {Children.map(children, (column) => column && <View style={wide && styles.grow}>{column}</View>)}
    </Stack>
  );
}
