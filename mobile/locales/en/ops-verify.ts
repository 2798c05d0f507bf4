export const opsVerify = {
  subtitle: 'Role requests, oldest first',
  documentCount: {
    zero: 'No documents',
    one: '1 document',
    other: '%{count} documents',
  },
  empty: {
    title: 'No requests are waiting',
    body: 'New ones appear here as soon as workers send them.',
    action: 'See all workers',
  },
  noSelection: {
    title: 'Choose a request',
    body: 'Its answers and documents open here.',
    action: 'Open the oldest',
  },
  born: 'Born',
  birthDateWithAge: '%{birthDate} (age %{age})',
  town: 'Lives in',
  verifiedRoles: 'Verified roles',
  noVerifiedRoles: 'None yet',
  approve: 'Approve',
  reject: 'Reject',
  rejectDialog: {
    title: 'Reject this request?',
    body: '%{name} will read your reason and can send the request again, so say what to fix.',
    reason: 'Reason',
    confirm: 'Reject request',
  },
  decided: {
    approved: '%{name} is now verified for %{role}.',
    rejected: "Request rejected. We've told %{name} why.",
  },
};
