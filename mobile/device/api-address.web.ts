/** The server that serves the web app is also its API. */
export const getApiUrl = (): string => window.location.origin;
