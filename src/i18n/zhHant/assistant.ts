import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  placeholder: '用一句話問我',
  send: '傳送',
  thinking: '助理正在回覆',
  tooLong: '最多 {{maxLength}} 個字，目前有 {{length}} 個字。',
  notSent: '未傳送',
  empty: {
    title: '工作上的事都可以問',
    message: '一句話就能查詢申請、班表、假期，或擬好申請。您確認之前不會送出。',
    action: '可以問什麼？',
  },
  suggestions: {
    shift: '我明天的班',
    balance: '假期餘額',
    attendance: '我這個月有遲到嗎？',
    request: '我的請假申請到哪了？',
    holiday: '下個國定假日',
  },
  approvalSuggestion: '有什麼要我簽核的？',
  card: {
    draft: '草稿 · 尚未送出',
    sentTo: '已送交 {{name}}',
    notChosen: '尚未選擇',
    complete: '補填資料',
    viewRequest: '查看申請',
    confirmWithdrawal: '確認撤回',
    estimate: '{{amount}}（預估）',
    notRecorded: '尚未記錄',
    continue: '繼續',
    open: '開啟',
    builtInApp: 'Shiftline 內建功能',
    distributedApp: '公司應用程式',
  },
};
