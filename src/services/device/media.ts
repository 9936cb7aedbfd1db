import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionService } from './permission';

export type CameraHandle = {
  /** Resolves to the URI of a temporary JPEG that is already resized for upload. */
  takePhoto: () => Promise<string>;
};

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
};

export type CameraService = PermissionService & { View: ComponentType<CameraViewProps> };

/** Keeps photos across restarts until they are uploaded. A photo is identified by its file name. */
export type PhotoStorage = {
  savePhoto: (temporaryUri: string) => Promise<string>;
  getPhotoUri: (fileName: string) => string;
  /** Resolves to a multipart part, or to null when the file no longer exists. */
  openPhoto: (fileName: string) => Promise<Blob | null>;
  deletePhoto: (fileName: string) => Promise<void>;
};

export type PickedFile = { name: string; sizeBytes: number; content: Blob };

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
};
