import { createContext, useContext } from 'react';

export const MenuContext = createContext(null);

/** Returns the function that opens the drawer, or null while the rail or the sidebar is visible. */
export const useOpenMenu = () => useContext(MenuContext);
