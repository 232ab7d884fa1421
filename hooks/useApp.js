import { createContext, use } from 'react';

export const AppContext = createContext(null);

/** The open database, settings and devices: the first argument of every service. */
export const useApp = () => use(AppContext);
