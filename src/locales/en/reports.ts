export default {
  title: {
    notice: 'Report this sign',
    comment: 'Report this comment',
    user: 'Report this user',
  },
  question: 'What is wrong?',
  reason: {
    spam: 'Spam or advertising',
    scam: 'A scam, or asks for money',
    offensive: 'Offensive or discriminatory',
    wrong: 'Wrong or misleading',
    other: 'Something else',
  },
  reasonRequired: 'Choose a reason.',
  note: 'Note (optional)',
  noteHint: 'Only moderators see your report. {{length}}/{{max}}',
  submit: 'Send report',
  sent: 'Thank you. A moderator will take a look.',
  block: {
    title: 'Block {{name}}?',
    description:
      'You won’t see their signs, comments or name. They won’t be told, and you can unblock them in Settings.',
    confirm: 'Block',
    done: '{{name}} is blocked.',
  },
};
