export const opsPayouts = {};
