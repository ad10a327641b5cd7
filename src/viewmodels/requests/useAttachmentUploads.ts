import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionProvider';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../models/apiError';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MEGABYTES,
  type Attachment,
} from '../../models/employeeRequest';
import {
  BYTES_PER_MEGABYTE,
  type FileSource,
  type PickedFile,
} from '../../models/file';
import { uploadAttachment } from '../../services/attachmentService';

export type AttachmentUploads = ReturnType<typeof useAttachmentUploads>;

/** Uploads each file when it is picked, so that a refused file is reported before submission. */
export function useAttachmentUploads() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { filePicker } = useDependencies();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const [uploadingName, setUploadingName] = useState<string>();
  const [errorMessages, setErrorMessages] = useState<string[]>([]);
  const remainingCount = MAX_ATTACHMENT_COUNT - attachments.length;

  function addErrorMessage(message: string): void {
    setErrorMessages(messages => [...messages, message]);
  }

  async function uploadFile(file: PickedFile): Promise<void> {
    setUploadingName(file.name);
    try {
      if (
        (file.byteCount ?? 0) >
        MAX_ATTACHMENT_MEGABYTES * BYTES_PER_MEGABYTE
      ) {
        const params = { maxMegabytes: MAX_ATTACHMENT_MEGABYTES };
        throw new ApiError('fileTooLarge', { params });
      }
      const attachment = await uploadAttachment(api, file);
      setAttachments(uploaded => [...uploaded, attachment]);
    } catch (error) {
      const message = getErrorMessage(error);
      addErrorMessage(
        t('requests.attachments.fileError', { name: file.name, message }),
      );
    }
    setUploadingName(undefined);
  }

  async function addFiles(source: FileSource): Promise<void> {
    setErrorMessages([]);
    const result = await filePicker.pickFiles(source, remainingCount);
    if ('failure' in result) {
      addErrorMessage(t(`requests.attachments.failures.${result.failure}`));
      return;
    }
    if (result.files.length > remainingCount) {
      addErrorMessage(
        t('requests.attachments.tooMany', { maxCount: MAX_ATTACHMENT_COUNT }),
      );
    }
    for (const file of result.files.slice(0, remainingCount)) {
      await uploadFile(file);
    }
  }

  function removeAttachment(attachmentId: string): void {
    setErrorMessages([]);
    setAttachments(uploaded =>
      uploaded.filter(({ id }) => id !== attachmentId),
    );
  }

  return {
    attachments,
    uploadingName,
    errorMessage: errorMessages.join('\n') || undefined,
    canAdd: remainingCount > 0 && uploadingName === undefined,
    addFiles,
    removeAttachment,
  };
}
