export const opsWorkers = {};
