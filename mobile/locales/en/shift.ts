export const shift = {
  title: 'Shift',
  otherDays: 'More days here',
  availability: {
    spots: { one: 'Last spot', other: '%{count} spots' },
    booked: 'Booked',
    full: 'Filled',
    cancelled: 'Cancelled',
    unavailable: 'Closed',
  },
  pay: {
    title: 'Estimated earnings',
    formulaWithBreak: '%{duration} − %{breakDuration} break = %{paidDuration}\u00a0×\u00a0%{rate}/h',
    formulaWithoutBreak: '%{paidDuration} × %{rate}/h, no break',
  },
  facts: {
    checkInOpens: 'Check-in opens at %{time}',
    dressCode: 'Dress code',
    noDressCode: 'No special clothing needed',
    instructions: 'Instructions',
    anyTier: 'Open to every tier',
    minTier: 'Minimum tier: %{tier}',
    verified: 'You are verified for this role',
    notVerified: 'You are not verified for this role yet',
  },
  share: {
    action: 'Share this shift',
    message: '%{role} at %{site}, %{schedule}. Earn %{pay} with Relevo.',
    copied: 'Link copied',
    failed: "We couldn't share the link. Here it is: %{url}",
  },
  notFound: {
    title: "We couldn't find this shift",
    body: 'The link may be incomplete. Ask for it again, or see what else is open near you.',
  },
};
