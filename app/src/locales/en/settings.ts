export const settings = {
  editProfile: 'Edit profile',
  name: 'Name',
  nameHint: 'Other members see this name in the community.',
  coach: 'Your coach',
  account: 'Account',
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    allSent: 'All that you have saved is in your account, and will be here when you sign in again.',
    unsent_one:
      '{{count}} change has not been sent yet. It stays on this device, and is sent only when you sign in here again.',
    unsent_other:
      '{{count}} changes have not been sent yet. They stay on this device, and are sent only when you sign in here again.',
  },
  delete: {
    title: 'Delete account',
    patient:
      'This removes your workouts, meals, measurements, goals, photos and posts for good. Messages you sent stay with your coach, from “Deleted member”. To keep a copy, download your data first.',
    coach:
      'This removes your account and your posts for good. Messages you sent stay with their readers, from “Deleted member”. Your patients must be handed over to another coach first.',
    typeEmail: 'Type your e-mail to confirm',
    otherEmail: 'That is not the e-mail of this account.',
    confirm: 'Delete my account',
  },
  credits:
    'Food data: USDA FNDDS 2021–2023 and Standard Reference 28.\nExercises: free-exercise-db.',
} as const;
