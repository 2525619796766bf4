export default {
  title: 'Settings',
  language: 'Language',
  distanceUnit: 'Distance unit',
  unit: {km: 'Kilometres', mi: 'Miles'},
  signedInAs: 'Signed in as {{email}}',
  blocked: {
    title: 'Blocked users',
    unblock: 'Unblock',
    unblockUser: 'Unblock {{name}}',
    done: '{{name}} is unblocked.',
    empty: 'You haven’t blocked anyone',
    emptyDescription:
      'You can block someone from the menu of their sign or comment, or from the leaderboard.',
  },
  password: {
    set: 'Set a password',
    change: 'Change password',
    description:
      'You can still sign in with a code at any time. Saving signs you out on your other phones.',
    current: 'Current password',
    new: 'New password',
    hint: 'At least {{min}} characters.',
    done: 'Your password is saved.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    description: 'You can keep browsing jobs as a guest.',
    queued_one:
      '{{count}} item hasn’t been sent yet. It stays on this phone and is sent only when you sign in here again.',
    queued_other:
      '{{count}} items haven’t been sent yet. They stay on this phone and are sent only when you sign in here again.',
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    content:
      'Your signs, photos, comments, votes and XP are hidden at once and deleted within 24 hours.',
    device:
      'Your drafts and anything waiting to be sent are removed from this phone.',
    address: 'You can’t sign in with this e-mail address for 30 days.',
    word: 'DELETE',
    label: 'Type {{word}} to confirm',
    submit: 'Delete my account',
    done: 'Your account is deleted.',
  },
  about: {
    title: 'About Vitrina',
    version: 'Version {{version}}',
    tagline: 'Job signs from the street, shared by the people who pass them.',
    storedHeading: 'What is stored',
    stored: {
      phone: {
        title: 'On your phone',
        text: 'Your language, filters, chosen place, saved jobs and recent searches, and a copy of the jobs you have seen. With an account, also your sign-in, your drafts and anything waiting to be sent.',
      },
      browsing: {
        title: 'When you browse',
        text: 'Your location or chosen city goes to our server to find nearby jobs. Without an account, it isn’t kept.',
      },
      account: {
        title: 'With an account',
        text: 'Your e-mail address, name, language, time zone, notification settings, a random code for this copy of the app, and your home area rounded to about 1 km. Also your signs, votes, comments, XP, notifications, reports, blocks and claims. Your password is kept only in scrambled form. For a short time we also keep the text read from your photos and, to limit sign-in attempts, a scrambled form of your IP address.',
      },
      public: {
        title: 'What others see',
        text: 'Your name, rank, XP and comments, and your signs with their photo and place. Photos are saved without camera data. Other users never see your e-mail address, home area or claim proof.',
      },
      crashes: {
        title: 'If the app crashes',
        text: 'A technical report may go to Bugsnag, without your name, e-mail address or location.',
      },
      deletion: {
        title: 'When you delete your account',
        text: 'Everything is deleted within 24 hours. A scrambled form of your e-mail address stays for 30 days, so that it can’t be used to sign in.',
      },
    },
    creditsHeading: 'Credits',
    credit: {
      map: 'Map',
      cities: 'Cities',
      fonts: 'Fonts',
      icons: 'Icons',
      textRecognition: 'Reading signs',
      photoCheck: 'Checking photos',
    },
  },
};
