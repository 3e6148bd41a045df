import { MARK } from '@tallyshed/domain/brand';
import Svg, { G, Path } from 'react-native-svg';
import { Row } from './Layout';
import { Text } from './Text';

/** The mark and the name, in the given palette. */
export function Mark({ colors, size }) {
  return (
    <Row>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
        <G fill="none" strokeWidth={MARK.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={MARK.strokes} stroke={colors.text} />
          <Path d={MARK.roof + MARK.slash} stroke={colors.accent} />
        </G>
      </Svg>
      <Text kind="strong" maxFontSizeMultiplier={1.2} style={{ color: colors.text, letterSpacing: 3 }}>
        TALLYSHED
      </Text>
    </Row>
  );
}
