/** The server that serves the web app is also its API. */
export const apiAddress = (): string => window.location.origin;
