export const opsSites = {};
