export const opsVerify = {};
