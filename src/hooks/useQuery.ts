import { useCallback, useRef, useState } from 'react';

import { keepIfEqual } from '../domain/common/keepIfEqual';
import { type LoadStatus, useLoadOnFocus } from './useLoadOnFocus';

/**
 * Runs `readValue` through `useLoadOnFocus` and holds its latest result, which stays during a
 * reload. `value` is null unless `loadStatus` is `ready`.
 */
export function useQuery<Value>(readValue: () => Promise<Value>): {
  value: Value | null;
  loadStatus: LoadStatus;
} {
  const [value, setValue] = useState<Value | null>(null);
  const readCountRef = useRef(0);
  const loadStatus = useLoadOnFocus(
    useCallback(async () => {
      const readNumber = ++readCountRef.current;
      const result = await readValue();
      if (readNumber === readCountRef.current) setValue((current) => keepIfEqual(current, result));
    }, [readValue]),
  );
  return { value: loadStatus === 'ready' ? value : null, loadStatus };
}
