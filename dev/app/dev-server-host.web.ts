export const getDevServerHost = (): string => window.location.hostname;
