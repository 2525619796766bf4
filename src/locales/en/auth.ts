export default {
  email: {
    title: 'Sign in or join',
    description: 'We’ll e-mail you a six-digit code. No password needed.',
    label: 'E-mail address',
    submit: 'Send code',
    usePassword: 'Use a password instead',
  },
  code: {
    title: 'Check your e-mail',
    description:
      'Enter the code we sent to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    incomplete: 'Enter all six digits.',
    submit: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'We sent you a new code.',
    changeAddress: 'Use another address',
  },
  password: {
    title: 'Welcome back',
    description: 'Sign in with the password you set in Settings.',
    label: 'Password',
    show: 'Show password',
    hide: 'Hide password',
    forgot: 'Forgot it? Use a code',
  },
  name: {
    title: 'What should we call you?',
    description:
      'Others see this name on your signs, your comments and the leaderboard.',
    label: 'Display name',
    hint: '{{min}} to {{max}} characters. A nickname is fine.',
    submit: 'Continue',
  },
};
