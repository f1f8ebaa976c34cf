export const auth = {
  guest: {
    ranking: {
      title: 'Build your own ranking',
      message: "Pick the better of two places you've been to, and your favourites sort themselves.",
    },
    feed: {
      title: 'See where people eat',
      message: 'Follow friends and people with your taste, and see each place they rank.',
    },
    profile: {
      title: 'Find your taste twins',
      message: 'Sign in to meet people who rank like you, and to collect badges as you eat.',
    },
  },
  email: {
    title: 'Sign in to Matjjang',
    message: "Rank the places you've been, and get picks that fit your taste.",
    expiredMessage: "You've been signed out. Sign in again to carry on where you left off.",
    label: 'Email',
    placeholder: 'name@example.com',
    hint: "We'll email you a 6-digit code. New here? This creates your account.",
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the code we sent to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    incomplete: 'Enter all 6 digits.',
    submit: 'Verify',
    resend: 'Resend code',
    resendIn: 'Resend code in {{seconds}} s',
    resent: 'We sent a new code',
    changeEmail: 'Change email',
  },
  suspended: {
    title: 'Account suspended',
    message: 'This account broke the community rules. You can still browse as a guest.',
    otherEmail: 'Use another email',
  },
  onboarding: {
    title: 'Welcome to Matjjang',
    message: 'Choose the name that people will see with your ranking and posts.',
    nickname: 'Nickname',
    nicknameHint: '2 to 20 characters. You can change it later.',
    accept: 'I agree to the community rules',
    acceptRequired: 'Agree to the community rules to continue.',
    submit: 'Get started',
  },
  rules: {
    title: 'Community rules',
    introduction: 'Rankings are only as good as the people behind them.',
    honest: {
      title: "Rank only where you've eaten",
      body: "Don't rank your own restaurant or a rival's, and don't take rewards for a ranking.",
    },
    kind: {
      title: 'Be kind',
      body: 'Criticise the food, not people. No abuse, hate, sexual content or spam.',
    },
    privacy: {
      title: 'Respect privacy',
      body: "Post only your own photos, and leave out other people's faces and details.",
    },
    report: {
      title: "Report what's wrong",
      body: 'Report a post or a place, or block someone, at any time.',
    },
    enforcement: 'Moderators can hide posts and suspend accounts that break these rules.',
  },
};
