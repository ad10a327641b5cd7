import type { Schemas } from './schemas';

export type Session = Schemas['LoginResponse'];

export type Profile = Schemas['Profile'];

export type AccountName = { companyCode: string; account: string };

export type Credentials = AccountName & { password: string };

export type PasswordChange = { currentPassword: string; newPassword: string };

export type ResetAccount = Schemas['PasswordResetBody'];
