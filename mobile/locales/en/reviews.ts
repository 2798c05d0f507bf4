export const reviews = {
  subject: {
    hours: {
      title: 'Review of hours',
      option: 'My hours are wrong',
      hint: 'Say when you started and finished, and who can confirm it.',
    },
    penalty: {
      title: 'Review of a penalty',
      option: "The penalty isn't fair",
      hint: "Say why you couldn't go. If you did work, tell us your hours.",
    },
    check_in: {
      title: 'Review of a check-in',
      option: "I couldn't check in",
      hint: 'Say when you arrived and left, and what the app showed.',
    },
  },
  status: { pending: 'In review', upheld: 'Accepted', declined: 'Not accepted' },
  answerTitle: 'Our answer',
  pendingHint: "Someone on our team will read this. We'll tell you when they answer.",
  remedy: { reliability: 'Reliability restored', pay: 'Pay added (%{duration})' },
  request: {
    title: 'Ask for a review',
    another: 'Ask for another review',
    menuHint: 'A person will look into it',
    subjectLabel: 'What should we look at?',
    deadline: 'Ask by %{deadline}',
    messageLabel: 'What happened?',
    submit: 'Send request',
    note: 'Asking never lowers your pay or reliability.',
    sent: 'We got your request.',
  },
  unavailable: {
    title: 'Nothing left to review here',
    body: 'You can ask once about your hours, a penalty or a failed check-in, within %{days} days.',
  },
};
