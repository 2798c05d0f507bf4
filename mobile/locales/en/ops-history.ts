export const opsHistory = {};
