import type { ComponentType } from 'react';

export interface SecureStorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A local file in the form that `FormData` accepts: a URI part on a phone, a `Blob` elsewhere. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

export interface PrintService {
  /** Renders `html` to a temporary A4 PDF and returns its URI. */
  printToFile(html: string): Promise<string>;
}

export interface FileStorageService {
  /** Moves a temporary PDF into the documents directory, replacing `fileName`. Returns its URI. */
  storeDocument(temporaryUri: string, fileName: string): Promise<string>;
  /** Deletes `fileName` from the documents directory if it exists. */
  deleteDocument(fileName: string): Promise<void>;
  deleteAllDocuments(): Promise<void>;
  createUploadPart(uri: string, fileName: string, mimeType: string): Promise<UploadPart>;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  sharePdf(uri: string, dialogTitle: string): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService {
  /** Reads the foreground permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts for the foreground permission if the system still allows a prompt. */
  requestPermission(): Promise<boolean>;
  /** Rejects when location services are off or no position arrives within the timeout. */
  getCurrentPosition(): Promise<Coordinates>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}

export interface ImagePickerService {
  /** Returns the URI of the chosen image as a PNG of at most 512 px, or null if cancelled. */
  pickLogo(): Promise<string | null>;
}

export interface MapProps {
  position: Coordinates;
  markerColor: string;
  accessibilityLabel: string;
  onLoadError(): void;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** Everything that needs native code. Each entry point passes its own implementations to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorageService;
  print: PrintService;
  fileStorage: FileStorageService;
  sharing: SharingService;
  location: LocationService;
  imagePicker: ImagePickerService;
  Map: ComponentType<MapProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
