import { createContext } from 'react';
import { layout } from '../../theme';

/** The width that is left for content inside its frames or table cell. */
export const ColumnWidthContext = createContext<number>(layout.maxContentWidth);
