import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** Returns the number, unit and date formatters for the current settings. */
export const useFormatters = () => useContext(FormattersContext);
