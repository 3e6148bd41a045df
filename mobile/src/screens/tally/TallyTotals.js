import { totalsOf } from '@tallyshed/domain/cargo';
import { groupDigits } from '@tallyshed/domain/words';
import { memo, useDeferredValue, useMemo } from 'react';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTalliedLines } from '../../hooks/useTally';

const FIGURES = { lines: 'Lines', packages: 'Packages', weightKg: 'Kg' };

const Totals = memo(function Totals({ lines, manifestLines }) {
  const found = totalsOf(lines);
  const expected = useMemo(() => manifestLines.length > 0 && totalsOf(manifestLines), [manifestLines]);
  return (
    <Row spread wrap role="group" aria-label="Totals">
      {Object.entries(FIGURES).map(([figure, label]) => (
        <Stack key={figure} gap="none">
          <Text kind="small">{label}</Text>
          <Text kind="figure">
            {[found, expected]
              .filter(Boolean)
              .map((totals) => groupDigits(Math.round(totals[figure])))
              .join('/')}
          </Text>
        </Stack>
      ))}
    </Row>
  );
});

/** What has come out so far, against the manifest. It follows a frame behind, so that a tick never waits for it. */
export function TallyTotals({ visit: { id, manifestLines } }) {
  return <Totals lines={useDeferredValue(useTalliedLines(id))} manifestLines={manifestLines} />;
}
