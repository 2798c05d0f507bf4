export const opsShifts = {};
