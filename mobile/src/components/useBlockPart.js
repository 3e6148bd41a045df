import { useState } from 'react';
import { Chips } from './Chips';

/** Shows a block's rows or bays `most` at a time, with `chips` to turn to the others. It follows the `wanted` one. */
export function useBlockPart(noun, total, most, wanted = 1) {
  const [turned, setTurned] = useState({});
  const stands = turned.from === wanted && turned.to <= total;
  const first = stands ? turned.to : wanted - ((wanted - 1) % most);
  const lastFrom = (start) => Math.min(total, start + most - 1);

  const options = Array.from({ length: Math.ceil(total / most) }, (_, part) => part * most + 1).map(
    (start) => ({
      value: start,
      title: start === total ? `${noun} ${start}` : `${noun}s ${start}–${lastFrom(start)}`,
    }),
  );
  return {
    first,
    count: lastFrom(first) - first + 1,
    has: (number) => number >= first && number <= lastFrom(first),
    chips: options.length > 1 && (
      <Chips
        label={`${noun}s shown`}
        options={options}
        value={first}
        onChange={(to) => setTurned({ from: wanted, to })}
        strip
      />
    ),
  };
}
