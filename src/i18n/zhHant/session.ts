import type { session as english } from '../en/session';

export const session: typeof english = {
  tagline: '一天的工作，都在這裡',
  signIn: '登入',
  companyCode: '公司代碼',
  account: '帳號',
  password: '密碼',
  showPassword: '顯示密碼',
  companyCodeRequired: '請輸入公司代碼。',
  accountRequired: '請輸入帳號。',
  passwordRequired: '請輸入密碼。',
  locked: '失敗次數過多，請於 {{minutes}} 分鐘後再試。',
  useBiometry: '使用{{biometry}}',
  biometry: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    face: '臉部解鎖',
    fingerprint: '指紋',
  },
  promptTitle: '登入 Shiftline',
  unlockFailure: {
    lockedOut: '嘗試次數過多，請使用密碼登入。',
    failed: '無法辨識，請再試一次或使用密碼。',
    missing: '快速登入需要重新設定，請使用密碼登入。',
  },
  offer: {
    title: '下次要更快登入嗎？',
    message: '使用{{biometry}}取代密碼，離線時也能開啟。',
    accept: '開啟',
    decline: '暫時不要',
  },
  server: {
    title: '伺服器位址',
    button: '伺服器：{{host}}',
    label: '位址',
    hint: '您可以向管理員詢問位址。',
    invalid: '請輸入像 shiftline.yourcompany.com 這樣的位址。',
    httpsRequired: '位址必須以 https:// 開頭。',
  },
};
