export const notices = {
  all: 'All',
  unread: 'Unread',
  unreadMarker: 'Not read yet',
  markAllRead: 'Mark all read',
  open: 'Open',
  empty: {
    title: 'No notifications yet',
    body: "We'll tell you here about your bookings, your roles and your pay.",
  },
  noUnread: {
    title: "You're all caught up",
    body: "You've read every notification.",
    action: 'Show all',
  },
};
