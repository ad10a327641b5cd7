import type { team as english } from '../en/team';

export const team: typeof english = {
  title: '團隊',
  present: '已到',
  statuses: {
    in: '上班中',
    late: '遲到',
    notIn: '未到',
    out: '已下班',
    onLeave: '請假',
    noShift: '未排班',
  },
  inAt: '{{time}} 上班',
  lateBy: '{{time}} 上班 · 遲到 {{duration}}',
  outAt: '{{time}} 下班',
  expectedAt: '應於 {{time}} 到班',
  emptyTitle: '沒有團隊成員',
  emptyMessage: '管理員指派給您的部屬會顯示在這裡。',
};
