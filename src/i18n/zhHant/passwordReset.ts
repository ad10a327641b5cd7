import type { passwordReset as english } from '../en/passwordReset';

export const passwordReset: typeof english = {
  link: '忘記密碼？',
  title: '重設密碼',
  message: '我們會將重設連結寄到您帳號登記的電子郵件。',
  send: '寄送連結',
  sentTitle: '請查看信箱',
  sentMessage:
    '如果這個帳號有登記電子郵件，連結已寄出。若沒有收到，請管理員為您重設密碼。',
};
