export default {
  guest: {
    title: 'Help your neighbours find work',
    description:
      'Sign in to share the signs you pass, confirm open jobs and earn ranks. It’s free.',
  },
  addName: 'Add your name',
  editName: 'Edit name: {{name}}',
  xp: '{{points, number}} XP',
  xpNumber: '{{points, number}}',
  xpUnit: 'XP',
  toNextRank: '{{points, number}} XP to {{rank}}',
  topRank: 'Top rank reached',
  streak: {
    current: '{{count}}-day streak',
    none: 'No streak yet',
    best_one: 'Best: {{count}} day',
    best_other: 'Best: {{count}} days',
    hint: 'Share or confirm a sign today to add a day.',
    weekdayInitials: 'M T W T F S S',
    week: 'Streak days this week: {{count}}',
  },
  rankUp: {
    title: 'New rank!',
    description: 'Thank you for keeping the jobs around you up to date.',
    close: 'Keep going',
  },
  signs: {
    title: 'My signs',
    options: 'Options for {{title}}',
    open: 'Open',
    untitled: 'Untitled sign',
    unsent: {
      draft: 'Draft',
      queued: 'Waiting to be sent',
      stopped: 'Needs attention',
    },
    empty: 'No signs yet',
    emptyDescription: 'Spot a job sign in a window and snap it for 10 XP.',
  },
  rejectionReason: {
    inappropriatePhoto: 'The photo seems to show inappropriate content.',
    offensivePhotoText: 'The text in the photo contains offensive words.',
    offensiveText: 'The title or the typed text contains offensive words.',
    moderatorDecision: 'A moderator decided that it doesn’t belong on Vitrina.',
    reportUpheld: 'It was reported, and a moderator removed it.',
  },
  deleteSign: {
    title: 'Delete this sign?',
    description:
      'Its photo, votes and comments go with it, and so does the XP you earned for sharing it.',
    done: 'The sign is deleted.',
  },
};
