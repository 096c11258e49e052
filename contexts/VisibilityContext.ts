import { createContext } from 'react';

/** False in a part of a screen that stays mounted while it is not shown, such as an unselected feed tab. */
export const VisibilityContext = createContext(true);
