import type { TFunction } from 'i18next';
import { useTranslation } from '../../i18n';
import type { Attachment } from '../../models/employeeRequest';
import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '../../models/file';
import { ListRow, type ListRowProps } from '../../ui/ListRow';

type Props = Pick<ListRowProps, 'trailing' | 'onPress'> & {
  attachment: Attachment;
};

function formatFileSize(byteCount: number, t: TFunction): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? t('requests.attachments.kilobytes', {
        size: Math.ceil(byteCount / BYTES_PER_KILOBYTE),
      })
    : t('requests.attachments.megabytes', {
        size: (byteCount / BYTES_PER_MEGABYTE).toFixed(1),
      });
}

export function AttachmentRow({ attachment, ...rowProps }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={attachment.contentType.startsWith('image/') ? 'image' : 'file-text'}
      title={attachment.fileName}
      subtitle={formatFileSize(attachment.byteCount, t)}
      {...rowProps}
    />
  );
}
