export const opsReviews = {
  pendingCount: { one: '1 waiting for an answer', other: '%{formattedCount} waiting for an answer' },
  tab: { pending: 'Waiting', answered: 'Answered' },
  empty: {
    pending: {
      title: 'No reviews are waiting',
      body: 'Questions about hours, penalties and failed check-ins arrive here.',
      action: 'See answered reviews',
    },
    answered: {
      title: 'No answers yet',
      body: 'Each answered review is kept here with its outcome.',
      action: 'See waiting reviews',
    },
  },
  noSelection: {
    title: 'Choose a review',
    body: "You'll see the worker's request beside what was recorded.",
  },
  detailTitle: 'Review',
  bookingStatus: 'Booking',
  penalty: 'Reliability penalty',
  credited: 'Total approved',
  answerLabel: 'Your answer to the worker',
  answerSent: 'Answer sent',
  uphold: {
    action: 'Uphold',
    title: 'Uphold this review?',
    withPay: "The added pay goes into the worker's next payout.",
    penaltyOnly: 'The penalty is reversed. No pay is added.',
    noRemedy: 'This only sends your answer. Record any attendance from the timesheet.',
    addPay: 'Add pay for this shift',
    hoursLabel: 'Total hours to pay',
    confirm: 'Uphold review',
  },
  decline: {
    action: 'Decline',
    title: 'Decline this review?',
    consequence: "Pay and reliability stay as they are. The worker can't ask about this again.",
    confirm: 'Decline review',
  },
};
