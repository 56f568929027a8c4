import { useCallback, useState } from 'react';
import WindowedList, { type RowListProps } from './WindowedList';

/**
 * A virtualised list that scrolls to `target`. A far target replaces the list
 * with one that starts there, so a jump mounts one screen of rows at any distance.
 */
export default function DocumentList<Row extends { key: string }>(
  props: RowListProps<Row>,
) {
  const [listKey, setListKey] = useState(0);
  const remountList = useCallback(() => setListKey(key => key + 1), []);
  return <WindowedList key={listKey} {...props} onFarTarget={remountList} />;
}
