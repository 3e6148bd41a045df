import { stacksOf } from '@tallyshed/domain/yard';
import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, TARGET, useColors } from '../theme';
import { Row, Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { useBlockPart } from './useBlockPart';

const [WIDTH, GAP, TIER, LABEL, PAD] = [60, 4, 10, 20, 5];

// A whole large block would bury the rest of a form, and Android draws a picture as one bitmap of its full size.
const [ROWS_SHOWN, BAYS_SHOWN] = [6, 24];

const styles = StyleSheet.create({ stack: { position: 'absolute', width: WIDTH } });

const KINDS = {
  free: 'Free',
  box: 'Box',
  longStay: 'Long stay',
  trouble: 'Hold or clash',
  chosen: 'Chosen',
  closed: 'Out of use',
};

function inkOf(kind, { sunken, muted, accent, tones }) {
  const fills = {
    free: sunken,
    box: muted,
    longStay: tones.warning.border,
    trouble: tones.danger.text,
    chosen: accent,
  };
  return kind === 'closed' ? { stroke: muted } : { fill: fills[kind] };
}

const rectangle = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;
const cross = (x, y, width, height) => `M${x} ${y}l${width} ${height}m0 ${-height}l${-width} ${height}`;
const shapeOf = (kind) => (kind === 'closed' ? cross : rectangle);

const Legend = ({ kinds, colors }) => (
  <Row gap="md" wrap>
    {kinds.map((kind) => (
      <Row key={kind} gap="xs">
        <Svg width={18} height={10} aria-hidden>
          <Path d={shapeOf(kind)(0, 0, 18, 10)} stroke={colors.outline} {...inkOf(kind, colors)} />
        </Svg>
        <Text kind="small">{KINDS[kind]}</Text>
      </Row>
    ))}
  </Row>
);

const plainly = () => 'box';

/**
 * A block from above: a cell for each stack, and in it a bar for each tier from the ground up.
 * `kindOf(boxes)` colours an occupied slot, and `chosen` is the code of a slot to pick out.
 * Where a slot is `typable` too, the Tab key passes the drawing in one step.
 */
export function BlockPlan({ block, occupancy, chosen, kindOf = plainly, typable, onStack }) {
  const colors = useColors();
  const scroller = useRef();
  const height = Math.max(TARGET, block.tiers * TIER + LABEL + PAD);
  const whole = useMemo(() => stacksOf(block, occupancy), [block, occupancy]);
  const hasChosen = ({ slots }) => slots.some(({ code }) => code === chosen);
  const home = whole.find(hasChosen);
  const rows = useBlockPart('Row', block.rows, ROWS_SHOWN, home?.row);
  const bays = useBlockPart('Bay', block.bays, BAYS_SHOWN, home?.bay);
  const stacks = whole
    .filter(({ row, bay }) => rows.has(row) && bays.has(bay))
    .map((stack) => ({
      ...stack,
      x: 1 + (stack.bay - bays.first) * (WIDTH + GAP),
      y: 1 + (stack.row - rows.first) * (height + GAP),
    }));

  // One path for each colour, since a large block has hundreds of slots.
  const paths = {};
  for (const { x, y, slots } of stacks) {
    for (const { code, tier, closed, boxes } of slots) {
      const kind =
        (code === chosen && 'chosen') || (boxes.length > 0 && kindOf(boxes)) || (closed ? 'closed' : 'free');
      paths[kind] =
        (paths[kind] ?? '') +
        shapeOf(kind)(x + PAD, y + height - LABEL - tier * TIER + 2, WIDTH - 2 * PAD, TIER - 2);
    }
  }
  const picked = stacks.find(hasChosen);
  const revealPicked = () =>
    picked && scroller.current.scrollTo({ x: Math.max(0, picked.x - 2 * WIDTH), animated: false });

  return (
    <Stack gap="sm">
      {rows.chips}
      {bays.chips}
      <ScrollView
        key={bays.first}
        ref={scroller}
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealPicked}
      >
        <View role="group" aria-label={`Block ${block.code}`}>
          <Svg width={bays.count * (WIDTH + GAP)} height={rows.count * (height + GAP)} aria-hidden>
            <Path
              d={stacks.map(({ x, y }) => rectangle(x, y, WIDTH, height)).join('')}
              fill={colors.card}
              stroke={colors.outline}
              strokeWidth={0.75}
            />
            {Object.entries(paths).map(([kind, d]) => (
              <Path key={kind} d={d} {...inkOf(kind, colors)} />
            ))}
            {picked && (
              <Rect
                x={picked.x}
                y={picked.y}
                width={WIDTH}
                height={height}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
              />
            )}
            {stacks.map(({ code, x, y }) => (
              <SvgText
                key={code}
                x={x + WIDTH / 2}
                y={y + height - PAD}
                textAnchor="middle"
                fontFamily={fonts.mono}
                fontSize={12}
                fill={colors.text}
              >
                {code.slice(block.code.length + 1)}
              </SvgText>
            ))}
          </Svg>
          {stacks.map((stack) => (
            <Tap
              key={stack.code}
              label={`Stack ${stack.code}: ${stack.slots.flatMap(({ boxes }) => boxes.map(({ number }) => number)).join(', ') || 'empty'}`}
              tabIndex={typable ? -1 : 0}
              onPress={() => onStack(stack)}
              style={[styles.stack, { left: stack.x, top: stack.y, height }]}
            />
          ))}
        </View>
      </ScrollView>
      <Legend kinds={Object.keys(KINDS).filter((kind) => paths[kind])} colors={colors} />
    </Stack>
  );
}
