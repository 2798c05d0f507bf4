export const opsMore = {
  OpsPayouts: {
    description: 'Queue, export and record pay',
    status: { one: '1 failed payout', other: '%{formattedCount} failed payouts' },
  },
  OpsReviews: {
    description: "Answer workers' requests",
    status: { one: '1 waiting for an answer', other: '%{formattedCount} waiting for an answer' },
  },
  OpsWorkers: {
    description: 'Roles, history and reliability',
    status: { one: '1 worker', other: '%{formattedCount} workers' },
  },
  OpsSites: {
    description: 'Add, edit and archive',
    status: { one: '1 active site', other: '%{formattedCount} active sites' },
  },
  account: 'Your account',
  workerView: 'Switch to worker view',
  workerViewDescription: 'Find and book your own shifts',
};
