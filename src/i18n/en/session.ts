export const session = {
  tagline: 'Your workday, in one place',
  signIn: 'Sign in',
  companyCode: 'Company code',
  account: 'Account',
  password: 'Password',
  showPassword: 'Show password',
  companyCodeRequired: 'Enter your company code.',
  accountRequired: 'Enter your account.',
  passwordRequired: 'Enter your password.',
  locked: 'Too many failed attempts. Try again in {{minutes}} min.',
  useBiometry: 'Use {{biometry}}',
  biometry: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    face: 'face unlock',
    fingerprint: 'fingerprint',
  },
  promptTitle: 'Sign in to Shiftline',
  unlockFailure: {
    lockedOut: 'Too many attempts. Sign in with your password.',
    failed: 'We couldn’t recognise you. Try again or use your password.',
    missing:
      'Quick sign-in needs to be set up again. Sign in with your password.',
  },
  offer: {
    title: 'Sign in faster next time?',
    message:
      'Use {{biometry}} instead of typing your password, even when you are offline.',
    accept: 'Turn on',
    decline: 'Not now',
  },
  server: {
    title: 'Server address',
    button: 'Server: {{host}}',
    label: 'Address',
    hint: 'Your administrator can tell you the address.',
    invalid: 'Enter an address such as shiftline.yourcompany.com.',
    httpsRequired: 'The address must start with https://.',
  },
};
