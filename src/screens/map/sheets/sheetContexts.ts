import { createContext } from 'react';

/** Whether the surrounding sheet is the one that shows. */
export const IsTopContext = createContext(true);

/** Points, for a sheet that holds a list. */
export const ListHeightContext = createContext(0);
