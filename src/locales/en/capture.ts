export default {
  guest: {
    title: 'Spotted a hiring sign?',
    description:
      'Sign in, snap it, and people nearby will see the job within seconds.',
  },
  suspended: 'You can’t share signs right now',
  shutter: 'Take photo',
  gallery: 'Choose from gallery',
  flashOn: 'Turn flash on',
  flashOff: 'Turn flash off',
  frameHint: 'Fit the whole sign in the frame',
  location: {
    found: 'Location found',
    approximate: 'Rough location',
    searching: 'Finding location…',
    missing: 'No location yet',
    off: 'Turn on location',
    blockedDescription:
      'Allow location in your phone’s settings and we’ll place the pin for you. Until then, you can place it on the map yourself.',
  },
  permission: {
    title: 'Allow the camera to snap signs',
    description: 'Vitrina never uses it in the background.',
    action: 'Allow camera',
  },
  unavailable: {
    title: 'The camera didn’t start',
    description: 'You can take the photo with your phone’s own camera instead.',
    action: 'Open phone camera',
  },
  error: {
    camera: 'The photo couldn’t be saved. Check your free space and try again.',
    gallery: 'We can’t open that file. Choose a JPEG, PNG, WebP or HEIC photo.',
  },
};
