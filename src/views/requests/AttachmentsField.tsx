import { ActivityIndicator } from 'react-native';
import { useTranslation } from '../../i18n';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MEGABYTES,
} from '../../models/employeeRequest';
import type { FileSource } from '../../models/file';
import { Chip } from '../../ui/Chip';
import { FieldLayout } from '../../ui/FieldLayout';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { useTheme } from '../../ui/theme';
import type { AttachmentUploads } from '../../viewmodels/requests/useAttachmentUploads';
import { AttachmentRow } from './AttachmentRow';

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera' },
  { source: 'photos', icon: 'image' },
  { source: 'files', icon: 'paperclip' },
];

type Props = { uploads: AttachmentUploads; error?: string };

export function AttachmentsField({ uploads, error }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <FieldLayout
      label={t('requests.attachments.title')}
      error={uploads.errorMessage ?? error}
      hint={t('requests.attachments.hint', {
        maxCount: MAX_ATTACHMENT_COUNT,
        maxMegabytes: MAX_ATTACHMENT_MEGABYTES,
      })}
    >
      {uploads.attachments.map(attachment => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          trailing={
            <IconButton
              variant="plain"
              icon="x"
              label={t('requests.attachments.remove', {
                name: attachment.fileName,
              })}
              onPress={() => uploads.removeAttachment(attachment.id)}
            />
          }
        />
      ))}
      {uploads.uploadingName !== undefined && (
        <ListRow
          icon="upload"
          title={uploads.uploadingName}
          subtitle={t('requests.attachments.uploading')}
          trailing={
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
            />
          }
        />
      )}
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Chip
            key={source}
            icon={icon}
            label={t(`requests.attachments.sources.${source}`)}
            disabled={!uploads.canAdd}
            onPress={() => uploads.addFiles(source)}
          />
        ))}
      </Row>
    </FieldLayout>
  );
}
