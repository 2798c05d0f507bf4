export const opsMore = {};
