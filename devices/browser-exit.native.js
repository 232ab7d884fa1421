/** On a phone every way out of a screen goes through the router, so there is nothing to hold. */
export const holdBrowserExit = () => () => {};
