export const TEST_LOGINS = {
  worker: { contact: 'worker@relevo.test', description: 'New worker, verified for every role' },
  secondWorker: { contact: 'worker2@relevo.test', description: 'Another, to race for a last spot' },
  trusted: { contact: 'trusted@relevo.test', description: 'Trusted tier, with a failed payout' },
  top: { contact: 'top@relevo.test', description: 'Top tier, with weeks of earnings' },
  unverified: { contact: 'unverified@relevo.test', description: 'Has a profile and no verified role' },
  checkIn: { contact: 'checkin@relevo.test', description: 'Can check in to a $20.00/h shift now' },
  ops: { contact: 'ops@relevo.test', description: 'Operations' },
} as const;
