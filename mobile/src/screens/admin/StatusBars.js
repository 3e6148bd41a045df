import { STATUSES } from '@tallyshed/domain/vocabulary';
import { groupDigits } from '@tallyshed/domain/words';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { STATUS_TONES } from '../../components/Badge';
import { Stack } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space, useColors } from '../../theme';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { width: 80 },
  count: { minWidth: 44, textAlign: 'right' },
});

export function StatusBars({ counts, onOpen }) {
  const colors = useColors();
  const most = Math.max(1, ...counts.map(({ count }) => count));
  return (
    <View>
      {counts.map(({ status, count }) => (
        <Tap
          key={status}
          label={`${STATUSES[status]}: ${count}`}
          onPress={() => onOpen(status)}
          style={styles.bar}
        >
          <Text kind="label" maxFontSizeMultiplier={1.2} style={styles.name}>
            {STATUSES[status]}
          </Text>
          <Stack grow>
            <Svg width="100%" height={24} aria-hidden>
              <Rect width="100%" height={24} rx={2} fill={colors.sunken} />
              <Rect
                width={`${count && Math.max(1, (100 * count) / most)}%`}
                height={24}
                rx={2}
                fill={colors.tones[STATUS_TONES[status]].text}
              />
            </Svg>
          </Stack>
          <Text kind="figure" style={styles.count}>
            {groupDigits(count)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
