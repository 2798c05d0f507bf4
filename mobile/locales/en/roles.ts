export const roles = {
  status: {
    none: 'Not verified',
    pending: 'Pending',
    approved: 'Verified',
    rejected: 'Not approved',
  },
};
