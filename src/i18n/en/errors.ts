import { clockErrors } from './clock';
import { orderErrors } from './orders';
import { requestErrors } from './requests';
import { scheduleErrors } from './schedule';

export const errors = {
  ...requestErrors,
  ...clockErrors,
  ...orderErrors,
  ...scheduleErrors,
  unknown: 'Something went wrong. Please try again.',
  offline:
    'No connection. Nothing was sent. Try again when you are back online.',
  timeout: 'The server is taking too long to answer. Please try again.',
  unreachable: 'Can’t reach the server. Check your connection and try again.',
  unexpectedResponse:
    'The server gave an answer that Shiftline can’t read. Please try again.',
  serviceUnavailable:
    'The server is unavailable right now. Please try again in a moment.',
  tooManyRequests: 'Too many attempts. Wait a minute and try again.',
  unauthenticated: 'Your session has ended. Sign in with your password.',
  forbidden: 'You don’t have access to this. Ask your administrator.',
  notFound: 'This no longer exists, or you don’t have access to it.',
  validationFailed: 'Check the marked fields and try again.',
  invalidValue: 'This value is not accepted.',
  missing: 'This field is required.',
  invalidCredentials: 'Account or password incorrect',
  currentPasswordIncorrect: 'This is not your current password.',
  passwordChangeRequired: 'Change your temporary password first.',
};
