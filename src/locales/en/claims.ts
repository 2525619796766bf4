export default {
  form: {
    title: 'Claim this listing',
    description:
      'Is this your business? Once a moderator approves your claim, the sign shows as Verified and only you can edit it.',
    businessName: 'Business name',
    role: 'Your role',
    rolePlaceholder: 'Owner, manager…',
    proof: 'How can we check?',
    proofType: {email: 'Work e-mail', photo: 'Photo'},
    email: 'Work e-mail address',
    emailHint:
      'We’ll send a code to it. With Gmail or another free address, use a photo instead.',
    photoHint:
      'A photo of you at the premises. Only moderators see it, and it’s deleted after the decision.',
    photoRequired: 'Add a photo of you at the premises.',
    photoPreview: 'Your proof photo',
    takePhoto: 'Take a photo',
    pickPhoto: 'Choose from gallery',
    cameraUnavailable:
      'The camera didn’t start. Choose a photo from your gallery.',
    submit: 'Send claim',
    sent: 'Claim sent. We’ll let you know the decision.',
  },
  title: 'My claims',
  empty: {
    title: 'No claims yet',
    description:
      'Is one of the signs yours? Open it and choose “Claim this listing” from its menu to get it verified.',
    action: 'Find your sign',
  },
  state: {Pending: 'Pending', Approved: 'Approved', Rejected: 'Not approved'},
  explanation: {
    Pending: 'A moderator is checking your proof.',
    Rejected: 'The moderator couldn’t accept this claim.',
  },
  noticeRemoved: 'This sign is no longer available',
  editContacts: 'Edit contacts',
  markFilled: {
    action: 'Mark as filled',
    title: 'Is the job filled?',
    description:
      'The sign leaves the feed and the map, and shows as Filled. This can’t be undone.',
    confirm: 'Yes, it’s filled',
    done: 'The job is marked as filled.',
  },
};
