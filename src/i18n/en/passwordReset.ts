export const passwordReset = {
  link: 'Forgot password?',
  title: 'Reset your password',
  message: 'We will send a link to the mail address on your account.',
  send: 'Send link',
  sentTitle: 'Check your mail',
  sentMessage:
    'If this account has a mail address, a link is on its way. If nothing arrives, ask your administrator to reset your password.',
};
