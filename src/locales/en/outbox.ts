export default {
  title: 'Outbox',
  empty: {
    title: 'Everything is sent',
    description: 'Drafts, and anything you do without a connection, wait here.',
  },
  group: {
    needsInput: 'Needs attention',
    pending: 'Waiting to be sent',
    drafts: 'Drafts',
  },
  offlineHint: 'You’re offline. These go out once you’re connected.',
  status: {
    sending: 'Sending…',
    waiting: 'Waiting',
    unconfirmed: 'Will try again',
    failed: 'Not sent',
    duplicate: 'Same sign?',
  },
  draftStatus: {
    pending: 'Not read yet',
    done: 'Ready to review',
    failed: 'Unusable photo',
    skipped: 'Not published yet',
  },
  newSign: 'New sign',
  untitled: 'Untitled sign',
  vote: {
    open: 'Your vote: still open',
    filled: 'Your vote: filled',
  },
  comment: 'Your comment: {{text}}',
  continue: 'Continue',
  compare: 'Compare',
  discard: {
    label: 'Discard: {{title}}',
    title: 'Discard this?',
    unsent: 'It hasn’t been sent, and it will be removed from this phone.',
    unconfirmed:
      'We’ll stop trying to send it. An earlier try may already have arrived.',
  },
  toast: {
    failed: '{{reason}} What you tried to send is in your Outbox.',
    duplicate:
      'Your sign may already be listed. Compare the two in your Outbox.',
  },
};
