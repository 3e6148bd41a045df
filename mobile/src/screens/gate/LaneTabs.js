import { groupDigits } from '@tallyshed/domain/words';
import { LANES } from '@tallyshed/domain/worklists';
import { memo } from 'react';
import { View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { corner, space, themed } from '../../theme';

const useStyles = themed((colors) => ({
  lanes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corner.card,
    borderColor: colors.outline,
    backgroundColor: colors.border,
  },
  lane: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    backgroundColor: colors.card,
  },
  current: { backgroundColor: colors.primary },
}));

/** All five lanes and their counts at one glance, even on a small phone. */
export const LaneTabs = memo(function LaneTabs({ board, lane, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Lane" style={styles.lanes}>
      {Object.entries(LANES).map(([name, { label }]) => {
        const ink = name === lane ? 'onPrimary' : 'text';
        return (
          <Tap
            key={name}
            role="radio"
            label={`${label}: ${board[name].length}`}
            aria-checked={name === lane}
            onPress={() => onChange(name)}
            style={[styles.lane, name === lane && styles.current]}
          >
            <Text kind="number" ink={ink} maxFontSizeMultiplier={1.3}>
              {groupDigits(board[name].length)}
            </Text>
            <Text kind="tag" ink={ink} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
});
