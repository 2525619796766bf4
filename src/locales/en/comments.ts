export default {
  title: 'Tips and updates',
  add: 'Add a tip, the pay or an update',
  empty: 'No comments yet. Know something about this job?',
  showMore: 'Show earlier comments',
  kind: {
    tip: 'Tip',
    salary: 'Pay',
    update: 'Update',
  },
  period: {
    hour: 'Per hour',
    month: 'Per month',
  },
  salary: {
    hour: '{{amount}} / hour',
    month: '{{amount}} / month',
  },
  menu: {
    label: 'Options for the comment by {{name}}',
    reportComment: 'Report comment',
    reportAuthor: 'Report author',
    blockAuthor: 'Block author',
  },
  form: {
    title: 'Add a comment',
    editTitle: 'Edit comment',
    kind: 'What are you sharing?',
    amount: 'Amount',
    amountInvalid: 'Write the amount like 2,400 or 28.50.',
    period: 'Paid',
    currency: 'Currency',
    text: 'Comment',
    salaryTextRequired:
      'Add a few words about the pay, such as before or after tax.',
    placeholder: {
      tip: 'Who to ask for, when to go, what to bring…',
      salary: 'Before or after tax? Any tips or extras?',
      update: 'Still interviewing? Have the shifts changed?',
    },
    hint: 'Everyone can read it. Up to 500 characters, and 30 comments a day.',
    submit: 'Post',
    alreadySent: 'The comment was sent before your changes were saved.',
  },
};
