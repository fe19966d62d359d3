export const devices = {
  title: 'Connected devices',
  about: 'Linked devices add your steps, weight, body fat and resting heart rate to Progress.',
  names: {
    apple: 'Apple Health',
    android: 'Health Connect',
    healthStore: 'Phone and watch',
    fitbit: 'Fitbit',
    withings: 'Withings',
  },
  simulated: '{{name}} (simulated)',

  link: 'Link',
  linkLabel: 'Link {{name}}',
  linked: '{{name}} is linked',
  relink: 'Link again',
  unlink: 'Unlink',
  unlinkLabel: 'Unlink {{name}}',
  unlinkTitle: 'Unlink {{name}}?',
  unlinkMessage: 'No new readings will arrive. The ones you already have stay.',

  status: {
    unlinked: 'Not linked',
    waiting: 'Linked · Waiting for the first sync',
    synced: 'Linked · Last sync: {{when}}',
    expired: 'Link expired',
    notSetUp: 'Your program has not set this up',
    notPermitted: 'Not permitted',
    phoneOnly: 'Link Apple Health or Health Connect in the CoachFit phone app',
  },

  expiredTitle: '{{name}} has stopped syncing',
  expiredMessage: 'Link it again to keep your readings coming.',

  openStore: 'Open {{name}}',
  help: {
    notPermitted: 'To link it, open Health Connect, choose CoachFit and allow access.',
    apple:
      'No readings found. If you expected some, open Health, tap your picture, then Apps, then CoachFit, and turn on what you want to share.',
    android:
      'No readings found. If you expected some, check that your watch or scale app shares its data with Health Connect.',
    failed: 'Some readings could not be read just now.',
  },
} as const;
