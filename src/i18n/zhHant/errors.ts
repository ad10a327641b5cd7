import type { errors as english } from '../en/errors';
import { clockErrors } from './clock';
import { orderErrors } from './orders';
import { requestErrors } from './requests';
import { scheduleErrors } from './schedule';

export const errors: typeof english = {
  ...requestErrors,
  ...clockErrors,
  ...orderErrors,
  ...scheduleErrors,
  unknown: '發生問題，請再試一次。',
  offline: '沒有網路連線，資料並未送出。請在恢復連線後再試一次。',
  timeout: '伺服器太久沒有回應，請再試一次。',
  unreachable: '無法連上伺服器，請檢查網路後再試一次。',
  unexpectedResponse: '伺服器的回應無法解讀，請再試一次。',
  serviceUnavailable: '伺服器暫時無法使用，請稍後再試。',
  tooManyRequests: '操作太頻繁，請於一分鐘後再試。',
  unauthenticated: '登入已失效，請使用密碼登入。',
  forbidden: '您沒有這項權限，請洽管理員。',
  notFound: '這筆資料已不存在，或您沒有檢視權限。',
  validationFailed: '請檢查標示的欄位後再試一次。',
  invalidValue: '輸入的內容不正確。',
  missing: '此欄位為必填。',
  invalidCredentials: '帳號或密碼錯誤',
  currentPasswordIncorrect: '這不是您目前的密碼。',
  passwordChangeRequired: '請先變更臨時密碼。',
};
