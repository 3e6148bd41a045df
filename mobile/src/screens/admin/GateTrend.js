import { dateInWords } from '@tallyshed/domain/stationTime';
import { groupDigits } from '@tallyshed/domain/words';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useColors } from '../../theme';

const HEIGHT = 27;

const styles = StyleSheet.create({
  date: { width: 52 },
  count: { minWidth: 26 },
  right: { textAlign: 'right' },
  heads: { paddingLeft: 60 },
});

/** A row for each day, with gate-ins growing left from the middle and gate-outs right, so that every value fits a phone. */
export function GateTrend({ days }) {
  const colors = useColors();
  const most = Math.max(1, ...days.flatMap(({ gateIn, gateOut }) => [gateIn, gateOut]));
  const half = (count) => (50 * count) / most;
  const totalOf = (way) => groupDigits(days.reduce((sum, day) => sum + day[way], 0));
  return (
    <Stack gap="sm">
      <Row spread style={styles.heads}>
        <Text kind="label">Gate-in {totalOf('gateIn')}</Text>
        <Text kind="label" ink="accent">
          Gate-out {totalOf('gateOut')}
        </Text>
      </Row>
      <View role="list">
        {days.map(({ date, gateIn, gateOut }) => (
          <Row
            key={date}
            role="listitem"
            accessible
            aria-label={`${dateInWords(date)}: ${gateIn} in, ${gateOut} out`}
          >
            <Text kind="small" maxFontSizeMultiplier={1.15} style={styles.date}>
              {dateInWords(date, 'D MMM')}
            </Text>
            <Text kind="figure" style={styles.count}>
              {gateIn}
            </Text>
            <Stack grow>
              <Svg width="100%" height={HEIGHT} aria-hidden>
                <Rect
                  x={`${50 - half(gateIn)}%`}
                  y={5}
                  width={`${half(gateIn)}%`}
                  height={HEIGHT - 10}
                  fill={colors.text}
                />
                <Rect x="50%" y={5} width={`${half(gateOut)}%`} height={HEIGHT - 10} fill={colors.accent} />
                <Rect x="50%" width={1} height={HEIGHT} fill={colors.outline} />
              </Svg>
            </Stack>
            <Text kind="figure" ink="accent" style={[styles.count, styles.right]}>
              {gateOut}
            </Text>
          </Row>
        ))}
      </View>
    </Stack>
  );
}
