export default {
  spotted: 'spotted {{age}}',
  photo: 'Photo of the sign',
  openPhoto: 'Enlarge the photo',
  photoFailed:
    'The photo didn’t load. Check your connection and open it again.',
  save: 'Save this job',
  unsave: 'Remove from saved jobs',
  saved: 'Added to your saved jobs',
  saveLimit: 'You can keep up to {{limit}} saved jobs. Remove one first.',
  browse: 'Browse jobs',
  neverPay: 'Never pay to get a job.',
  noApp: 'No app on this phone can open that.',
  removed: {
    title: 'This sign is no longer available',
    description: 'It was taken down, but there may be other jobs nearby.',
  },
  status: {
    Pending: {
      title: 'We’re checking the photo',
      description:
        'This usually takes a few seconds. Until then, only you can see the sign.',
    },
    awaitingModerator: {
      title: 'A moderator will take a look',
      description:
        'The automatic check couldn’t decide. We’ll let you know; until then, only you can see the sign.',
    },
    Hidden: {
      title: 'Hidden after reports',
      description:
        'Several people reported this sign. Only you can see it until a moderator decides.',
    },
    Rejected: {
      title: 'This sign isn’t published',
      description: 'It didn’t pass our check, and the photo was deleted.',
    },
    Filled: {
      title: 'This job has been filled',
      description: 'It no longer appears in the feed or on the map.',
    },
    Expired: {
      title: 'This sign has expired',
      description:
        'Nobody confirmed it for 30 days, so the job is probably gone.',
    },
  },
  vote: {
    question: 'Is it still open?',
    closed: 'Voting has ended',
    lastConfirmed: 'Last confirmed {{age}}',
    open: 'Still open',
    filled: 'Filled',
    mine: 'Your vote: {{vote}}',
    ownNotice: 'You shared this sign, so the voting is up to others.',
  },
  queued: {
    sending: 'Sending…',
    offline: 'Will be sent when you’re back online',
    refused: 'Not sent. {{reason}}',
  },
  contact: {
    title: 'Contact',
    call: 'Call',
    message: 'Message',
    email: 'E-mail',
    askInside: 'Ask inside',
    none: 'The sign gives no phone number or e-mail address.',
    goInside: 'Go and ask inside',
  },
  location: {
    title: 'Where the sign is',
    openInMaps: 'Open in Maps',
    poster: 'Spotted by {{name}} · {{rank}}',
  },
  menu: {
    share: 'Share link',
    markFilled: 'Mark as filled',
    claim: 'Claim this listing',
    report: 'Report',
    block: 'Block poster',
  },
};
