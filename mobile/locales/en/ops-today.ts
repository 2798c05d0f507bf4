export const opsToday = {
  firstSiteHint: 'Then you can post shifts there',
  rightNow: 'Right now',
  inProgressCount: { one: '1 shift under way', other: '%{formattedCount} shifts under way' },
  unfilledCount: {
    zero: 'No unfilled spots',
    one: '1 unfilled spot',
    other: '%{formattedCount} unfilled spots',
  },
  unfilledWindow: 'In the next %{hours} hours',
  upcoming: 'Coming up',
  waiting: {
    title: 'Waiting for you',
    OpsVerify: 'Verifications',
    OpsTimesheets: 'Timesheets',
    OpsReviews: 'Reviews',
    OpsPayouts: 'Failed payouts',
  },
  attendance: {
    title: 'Attendance',
    emptyBody: 'This list updates by itself as shifts start and people check in.',
    checked_in: {
      label: 'Checked in',
      description: 'Checked in, and not checked out yet.',
      empty: 'Nobody is checked in',
    },
    late: {
      label: 'Late',
      description: 'No check-in, and their shift started less than 30 minutes ago.',
      empty: 'Nobody is late',
    },
    missing: {
      label: 'Missing',
      description: 'No check-in 30 minutes after the start. Once the shift ends, find them in Timesheets.',
      empty: 'Nobody is missing',
    },
  },
};
