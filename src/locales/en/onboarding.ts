export default {
  language: 'Language',
  next: 'Next',
  skip: 'Skip',
  start: 'Get started',
  progress: 'Step {{current}} of {{total}}',
  slides: {
    find: {
      title: 'The jobs that never make it online',
      description:
        'See the hiring signs in the shop windows around you, spotted by people walking past.',
    },
    share: {
      title: 'Spot a sign? Snap it',
      description:
        'We read the text and the phone number for you. People nearby see it within seconds.',
    },
    confirm: {
      title: 'Know what’s still open',
      description:
        'Neighbours confirm which jobs are open and share tips on pay. Help out and earn points.',
    },
  },
  location: {
    title: 'Find jobs close to you',
    description:
      'Vitrina uses your location to find signs nearby, and only while the app is open. Other people never see where you are.',
    use: 'Use my location',
    follows: 'Follows you as you move',
    chooseCity: 'Choose a city instead',
    denied:
      'Vitrina isn’t allowed to use your location. You can choose a city instead.',
    noFix:
      'We couldn’t find your location. Check that it’s turned on, or choose a city.',
  },
  city: {
    title: 'Where are you looking?',
    description:
      'We’ll show jobs around the city centre. You can change this at any time.',
    search: 'Search for a city',
    emptyTitle: 'No city by that name',
    emptyDescription: 'Check the spelling, or try a larger town nearby.',
  },
};
