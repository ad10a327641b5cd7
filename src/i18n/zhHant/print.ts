import type { print as english } from '../en/print';

export const print: typeof english = {
  preview: '預覽',
  template: '範本',
  chooseTemplate: '選擇範本',
  export: '匯出',
  exportFailed: '無法匯出 PDF',
  exportFailedMessage: '請確認手機還有儲存空間，再試一次。',
  pageOf: '第 {{pageNumber}} 頁，共 {{pageCount}} 頁',
  paperSize: '{{width}} × {{height}} mm',
  rollSize: '{{width}} mm 紙捲',
  previousPage: '上一頁',
  nextPage: '下一頁',
  enlarge: '放大第 {{pageNumber}} 頁',
  zoomIn: '放大',
  zoomOut: '縮小',
  preparing: '正在準備預覽',
  noTemplatesTitle: '還沒有範本',
  noTemplatesMessage: '請管理員為這種單據新增列印範本。',
  failures: {
    unreadable: {
      title: '無法使用這個範本',
      message: '請選擇其他範本，或更新 Shiftline。',
    },
    tooManyPages: {
      title: '頁數過多',
      message: '這份單據會超過 {{limit}} 頁，請選擇每頁可容納更多明細的範本。',
    },
    layoutFailed: {
      title: '無法產生預覽',
      message: '請再試一次，或選擇其他範本。',
    },
  },
  shortDate: 'M月D日',
  listSeparator: '、',
  requestEvents: {
    submitted: '已送出',
    seen: '已讀',
    reassigned: '改派給',
    approved: '已核准',
    rejected: '已駁回',
    withdrawn: '已撤回',
  },
  attendanceTitle: '出勤報表',
};
