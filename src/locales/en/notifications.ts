export default {
  title: 'Notifications',
  bellUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  markAllRead: 'Mark all as read',
  channelName: 'Jobs and replies',
  empty: {
    title: 'Nothing new yet',
    description:
      'New jobs near your home area and comments on your signs show up here.',
    action: 'Check your home area',
  },
  kind: {
    nearbyNotice: 'New job near you',
    comment: '{{name}} commented',
    noticeApproved: 'Your sign is live',
    noticeRejected: 'Your sign wasn’t published',
    noticeFlagged: 'A moderator will check your sign',
    noticeHidden: 'Your sign is hidden while it’s reviewed',
    claimApproved: 'Your claim was approved',
    claimRejected: 'Your claim wasn’t approved',
    other: 'News about a job',
  },
  push: {
    pushNearby: 'Alert me to new jobs nearby',
    pushReplies: 'Alert me to replies',
    granted: 'At most 5 alerts a day, while Vitrina is open.',
    requestable: 'Your phone will ask for permission when you turn one on.',
    blocked:
      'Notifications are off in your phone’s settings. You’ll still find everything in the app.',
  },
  settings: {
    title: 'Notification settings',
    radius: 'Notification radius',
    home: 'Home area',
    homeHint:
      'The radius is measured from here. We round it to about 1 km and never show it to anyone.',
    homeUnset: 'Not set',
    homeUnnamed: 'Your chosen spot',
    useLocation: 'Use my current location',
    chooseCity: 'Choose a city',
    homeSaved: 'Your home area is saved.',
    noPosition:
      'We couldn’t find your location. Try again outside, or choose a city.',
  },
};
