import type { apps as english } from '../en/apps';

export const apps: typeof english = {
  title: '應用程式',
  emptyTitle: '尚未指派應用程式',
  emptyMessage: '如果工作上需要應用程式，請洽管理員。',
  builtIn: {
    attendance: '出勤',
    requests: '申請',
    approvals: '簽核',
    team: '團隊',
    orders: '訂單',
    schedule: '排程',
    printers: '印表機',
    assistant: '助理',
  },
  companyApp: '公司應用程式',
  reload: '重新載入',
  unavailableTitle: '無法使用這個應用程式',
  unavailableMessage: '這個應用程式已移除，或不再指派給您。',
  pageFailedTitle: '無法開啟網頁',
  pageFailedMessage: '網站沒有回應，可能需要連上公司網路。',
  pageOfflineMessage: '目前離線，公司應用程式需要網路連線。',
  linkBlockedTitle: '未開啟連結',
  linkBlockedMessage: '這裡只能開啟安全（HTTPS）的網頁。',
};
