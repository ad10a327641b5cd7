import type {
  clock as english,
  clockErrors as englishErrors,
} from '../en/clock';

export const clock: typeof english = {
  confirmation: '確認打卡',
  action: { in: '上班打卡', out: '下班打卡' },
  serverTime: '伺服器時間 · {{city}}（UTC{{offset}}）',
  location: '位置',
  locationStatus: {
    locating: '定位中…',
    attached: '已附上',
    unavailable: '未附上',
  },
  recorded: { in: '已於 {{time}} 上班打卡', out: '已於 {{time}} 下班打卡' },
  recordedAt: '已於 {{time}} 記錄',
  alreadyRecorded: {
    in: '您已於 {{time}} 上班打卡，一分鐘內無法重複打卡。',
    out: '您已於 {{time}} 下班打卡，一分鐘內無法重複打卡。',
  },
  duplicate: {
    in: '重複打卡未記錄：您已於 {{time}} 上班打卡。',
    out: '重複打卡未記錄：您已於 {{time}} 下班打卡。',
  },
  offline: '沒有網路連線，打卡未記錄',
};

export const clockErrors: typeof englishErrors = {
  punchNotStored: '打卡未送達伺服器，請再按一次確認。',
  punchUnconfirmed:
    '無法確認打卡結果，可能已經記錄。恢復連線後請再按一次確認，不會重複計算。',
};
