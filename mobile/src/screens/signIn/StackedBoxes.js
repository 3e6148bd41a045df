import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { night } from '../../theme';

const [LENGTH, HEIGHT, GAP] = [96, 40, 5];
const TIERS_BY_BAY = [2, 3, 1, 2];
const RIBS = Array.from({ length: 10 }, (_, rib) => `M${12 + rib * 8} 7v26`).join('');
const [WIDTH, TOP] = [TIERS_BY_BAY.length * (LENGTH + GAP), 3 * (HEIGHT + GAP)];

/** A row of stacks, with the one box that someone is looking for picked out. */
export function StackedBoxes() {
  return (
    <View aria-hidden style={{ width: '100%', maxWidth: 640, aspectRatio: WIDTH / TOP }}>
      <Svg width="100%" height="100%" viewBox={`-1 -1 ${WIDTH} ${TOP}`}>
        {TIERS_BY_BAY.flatMap((tiers, bay) =>
          Array.from({ length: tiers }, (_, tier) => {
            const sought = tier === 2;
            return (
              <G
                key={`${bay} ${tier}`}
                transform={`translate(${bay * (LENGTH + GAP)} ${TOP - (tier + 1) * (HEIGHT + GAP)})`}
              >
                <Rect
                  width={LENGTH}
                  height={HEIGHT}
                  rx={2}
                  fill={sought ? night.accent : night.card}
                  stroke={sought ? night.accent : night.border}
                />
                <Path
                  d={RIBS}
                  stroke={sought ? night.ground : night.border}
                  strokeWidth={1.5}
                  strokeLinecap="round"
                />
              </G>
            );
          }),
        )}
      </Svg>
    </View>
  );
}
