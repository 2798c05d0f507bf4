export const opsTimesheets = {};
