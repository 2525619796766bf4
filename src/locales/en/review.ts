export default {
  title: 'Review & publish',
  publish: 'Publish',
  checkPin: 'Check the pin, then tap Publish again.',
  retake: 'Retake',
  readAgain: 'Read again',
  zoomPhoto: 'Enlarge the photo',
  recognition: {
    reading: {
      title: 'Reading the sign…',
      description: 'You can start typing meanwhile.',
    },
    read: {
      title: 'We read the sign',
      description: 'Compare the contacts with the photo.',
    },
    readWithoutContacts: {
      title: 'We read the sign',
      description: 'We found no contacts. Add any that you see.',
    },
    noText: {
      title: 'We found no text',
      description: 'Move closer and retake, or type it in.',
    },
    offline: {
      title: 'You’re offline',
      description:
        'Type the details, or keep a draft and we’ll read it once you’re online.',
    },
    unavailable: {
      title: 'We couldn’t read it',
      description: 'You can type the details yourself.',
    },
    badPhoto: {
      title: 'We can’t use this photo',
      description: '{{reason}}',
    },
    skipped: {
      title: 'Not published yet',
      description: 'Make your changes and publish again.',
    },
  },
  form: {
    title: 'Title',
    titlePlaceholder: 'For example, Barista wanted',
    phones: {
      label: 'Phone',
      add: 'Add another phone number',
    },
    emails: {
      label: 'E-mail',
      add: 'Add another e-mail address',
    },
    addContact: 'Add another',
    removeContact: 'Remove {{contact}}',
    optional: 'Optional',
    category: 'Category',
    categoryRequired: 'Choose a category.',
    pin: 'Where is the sign? Drag to adjust',
    pinMissing: 'Where is the sign? Place the pin',
    pinRequired: 'Place the pin where you saw the sign.',
    pinUncertain: 'Your location wasn’t exact. Please check the pin.',
    businessName: 'Business name',
    body: 'Text on the sign',
  },
  leave: {
    title: 'Keep this as a draft?',
    description: 'Drafts stay on this phone, in the Outbox on your profile.',
    keep: 'Keep draft',
    saved: 'Draft saved in your Outbox',
  },
  resume: {
    title: 'Finish your sign?',
    description:
      'You were in the middle of sharing a sign. We kept the photo and everything you typed.',
    confirm: 'Continue',
  },
  contactCheck: {
    title: 'Are these contacts right?',
    description:
      'We read the photo while you were editing. A wrong digit would send people to a stranger.',
    confirm: 'Yes, publish',
    edit: 'Correct them',
  },
  duplicate: {
    title: 'Same sign?',
    newPhoto: 'Your photo',
    existingPhoto: 'Already shared',
    other: {
      description:
        'Someone shared a similar sign at this spot. If it’s the same one, your find counts as a “Still open” vote.',
      confirm: 'Yes, it’s still open',
    },
    own: {
      description: 'You have already shared a similar sign at this spot.',
      confirm: 'Yes, open my sign',
    },
    dismiss: 'No, publish as new',
  },
  result: {
    done: 'Done',
    snapAnother: 'Snap another sign',
    uploading: {
      title: 'Uploading…',
      description: 'You can leave this screen. We’ll keep sending.',
    },
    checking:
      'This takes a few seconds. You can leave, and we’ll tell you the result.',
    awaitingModerator:
      'A moderator needs to look at this one first. We’ll let you know the decision.',
    saved: {
      title: 'We’ll send it later',
      offline:
        'You’re offline. We’ll publish this sign as soon as you’re connected and Vitrina is open.',
      unreachable:
        'We can’t reach Vitrina right now. Your sign is safe, and we’ll keep trying.',
    },
    refused: {
      title: 'Not published yet',
      fix: 'Fix the details',
      kept: 'It’s kept in the Outbox on your profile.',
    },
    live: {
      title: 'Your sign is live',
      description: 'Job seekers nearby can see it now. Thank you!',
      xp: '+{{points}} XP for sharing',
      open: 'See your sign',
    },
  },
  edit: {
    title: 'Edit sign',
    photoFixed: 'The photo stays the same',
    posterHint: 'Changing a contact clears the “Still open” votes.',
    ownerHint: 'Your changes appear under the Verified badge.',
    clearsVotes_one: 'Saving clears {{count}} “Still open” vote.',
    clearsVotes_other: 'Saving clears {{count}} “Still open” votes.',
    saved: 'Changes saved',
    unavailable: 'You can’t edit this sign',
  },
};
