import type { components as english } from '../en/components';

export const components: typeof english = {
  loadFailed: '無法載入',
  notCached: '手機上還沒有這份資料，恢復連線後就會載入。',
  choose: '請選擇',
};
