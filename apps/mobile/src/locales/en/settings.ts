export const settings = {
  title: 'Settings',
  defaults: {
    title: 'Defaults',
    range: 'Default range',
    post: 'Post to feed',
    postDescription: 'You can change it for each place.',
    failed: "Couldn't save that setting",
  },
  display: {
    title: 'Display',
    appearance: 'Appearance',
    appearances: { system: 'Match phone', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'Match phone', en: 'English', ko: '한국어' },
  },
  community: {
    title: 'Community',
    rules: 'Community rules',
    blockedUsers: 'Blocked users',
    moderation: 'Moderation',
  },
  about: { title: 'About', version: 'Version' },
  account: {
    title: 'Account',
    email: 'Email',
    guestFootnote: 'Sign in to keep a ranking and set your default range.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your ranking stays in your account.',
    unsent_one:
      "{{count}} change hasn't been sent yet. It will be sent only if you sign in again on this phone.",
    unsent_other:
      "{{count}} changes haven't been sent yet. They will be sent only if you sign in again on this phone.",
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your profile, ranking, posts and photos are hidden now and erased within 30 days. Your comparisons stay, without your name. This can't be undone.",
    pending: 'Deleting…',
    done: 'Your account was deleted',
    failed: "Couldn't delete your account",
  },
  licences: {
    title: 'Licences',
    introduction: 'Matjjang is built on these open-source projects. Tap one to read its licence.',
    artwork: 'Artwork and icons',
    libraries: 'Libraries',
    openFailed: "Couldn't open the link",
  },
};
