import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: '通知',
  markAllRead: '全部標為已讀',
  kinds: {
    requestSubmitted: '{{name}} 送出了一份申請',
    requestAssigned: '{{name}} 的申請改由您簽核',
    requestApproved: '{{name}} 核准了您的申請',
    requestRejected: '{{name}} 駁回了您的申請',
    requestWithdrawn: '{{name}} 撤回了一份申請',
  },
  emptyTitle: '沒有新通知',
  emptyMessage: '待簽核的申請與您的申請結果會顯示在這裡。',
};
