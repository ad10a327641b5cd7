import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PickedFile } from '../../models/file';
import type { FilePicker, PickFailure, PickResult } from '../filePicker';

// Keeps a document legible, and a photo far below the upload limit.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
  // Converts HEIC to JPEG, which an approver's Android phone can open.
  assetRepresentationMode: 'compatible',
};

const IMAGE_PICKER_FAILURES: Record<ErrorCode, PickFailure> = {
  permission: 'permissionDenied',
  camera_unavailable: 'cameraUnavailable',
  others: 'failed',
};

type NativeFile = {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
};

function toPickedFile({ uri, name, type, size }: NativeFile): PickedFile {
  const fileName = name ?? 'file';
  return {
    name: fileName,
    byteCount: size ?? null,
    // Android refuses a multipart file that has no type.
    content: { uri, name: fileName, type: type ?? 'application/octet-stream' },
  };
}

function toPickResult({
  errorCode,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (errorCode) {
    return { failure: IMAGE_PICKER_FAILURES[errorCode] };
  }
  const files = assets.flatMap(({ uri, fileName, type, fileSize }) =>
    uri ? [toPickedFile({ uri, name: fileName, type, size: fileSize })] : [],
  );
  return { files };
}

async function pickDocuments(maxCount: number): Promise<PickResult> {
  try {
    const documents = await pick({
      type: [types.images, types.pdf],
      allowMultiSelection: maxCount > 1,
    });
    return { files: documents.map(toPickedFile) };
  } catch (error) {
    const isCancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return isCancelled ? { files: [] } : { failure: 'failed' };
  }
}

export const nativeFilePicker: FilePicker = {
  async pickFiles(source, maxCount) {
    switch (source) {
      case 'camera':
        return toPickResult(await launchCamera(PHOTO_OPTIONS));
      case 'photos':
        return toPickResult(
          await launchImageLibrary({
            ...PHOTO_OPTIONS,
            selectionLimit: maxCount,
          }),
        );
      case 'files':
        return pickDocuments(maxCount);
    }
  },
};
