export const privacy = {
  deletion: {
    title: 'Data deletion',
    immediately: 'Right away',
    gracePeriod: 'For %{days} days',
    onDate: 'On %{date}',
    request: 'Request data deletion',
    confirmTitle: 'Delete your data?',
    confirmBody:
      "Your upcoming shifts are cancelled and you're signed out now. Your data is erased on %{date}.",
    confirm: 'Delete my data',
    cancel: 'Keep my account',
    requested: 'Deletion requested. Sign in again if you change your mind.',
  },
  effects: {
    bookings: {
      title: 'Upcoming shifts are cancelled',
      detail: "Your reliability doesn't change. You also leave every waitlist.",
    },
    sessions: { title: "You're signed out", detail: 'On this device and every other one.' },
    withdrawal: {
      title: 'You can change your mind',
      detail: 'Sign in and withdraw the request. Cancelled shifts stay cancelled.',
    },
    wages: {
      title: 'You still get paid',
      detail: 'What we owe you goes to your payout e-mail, even after your account is gone.',
    },
    erasure: {
      title: 'Your personal data is erased',
      detail: "Your name, contacts, birth date, ZIP code, documents and messages. This can't be undone.",
    },
    retention: {
      title: 'Pay records are kept',
      detail: "The law requires them: hours worked, and each payout's amount, name and e-mail.",
    },
  },
  pending: {
    title: 'Deletion pending',
    body: "Your data will be erased on %{date}. You can't book shifts unless you withdraw the request.",
    withdraw: 'Withdraw request',
    withdrawn: 'Request withdrawn. Your account stays open.',
  },
  summary: {
    title: 'Your data gets you shifts and gets you paid',
    body: 'Relevo has no ads and no trackers. Our operations team can see your profile and your work. Other workers never can.',
  },
  sections: {
    profile: {
      title: 'Your profile',
      body: "Your phone number or e-mail signs you in. Your legal name goes on rosters and payouts. Your birth date shows that you're 18 or older.",
    },
    location: {
      title: 'Your location',
      body: "We find shifts from the center of your ZIP code, not your address. Check-in reads your phone's location once, and nothing reads it in the background. We keep how far you were from the site and how accurate the reading was, not where you were. On a phone, site maps come from Apple or Google.",
    },
    documents: {
      title: 'Your documents',
      body: 'Operations uses your documents and answers to verify you for a role. Only you and operations can open them, and we record when staff do. Location tags are removed from photos.',
    },
    shifts: {
      title: 'Your work',
      body: 'We keep your bookings, check-in and check-out times, ratings and review requests. Your rating, reliability and completed shifts set your tier automatically. You can ask a person to review a penalty or your hours.',
    },
    pay: {
      title: 'Your pay',
      body: 'The service that sends your money gets your payout e-mail and the amount, and may get your name. We never ask for bank or card numbers.',
    },
    messages: {
      title: 'Messages we send',
      body: 'Sign-in codes and news about your roles, shifts and pay go through our e-mail, text and notification services. We only write to the e-mail or phone you sign in with. Alerts about new shifts stay off unless you turn them on.',
    },
    device: {
      title: 'On this device',
      body: 'Your sign-in, profile, recent shifts, earnings and notifications are saved here so that Relevo opens without a signal. Signing out removes them.',
    },
    retention: {
      title: 'How long we keep it',
      body: "Until you ask us to delete it. %{days} days after you ask, we erase your personal data. Past shifts stay without your name. Each payout's amount, name and e-mail stay because the law requires pay records.",
    },
  },
};
