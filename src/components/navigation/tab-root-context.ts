import { createContext } from 'react';

/** True for a screen that has its own tab, and so a large title and no back button. */
export const IsTabRootContext = createContext(false);
