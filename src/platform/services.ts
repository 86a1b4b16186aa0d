import type { ComponentType, RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Both functions run any one statement to completion and return its rows. */
  queryObjects(sql: string, parameters: SqlValue[]): unknown[];
  queryArrays(sql: string, parameters: SqlValue[]): unknown[][];
  /** Deletes the database and its encryption key, and continues on an empty database. */
  erase(): Promise<void>;
}

export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface CryptoService {
  createId(): string;
  /** Both hash functions return SHA-256 as lowercase hexadecimal. */
  hashText(text: string): Promise<string>;
  hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

export interface SystemClock {
  /** Epoch milliseconds by the device's settings, which the user can change. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin in this process; unaffected by the device's settings. */
  getMonotonicTime(): number;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): LocalFile;
}

export interface FileService {
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Stores a receipt's JPEG durably. */
  saveImage(imageId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  findImage(imageId: string): Promise<LocalFile | null>;
  deleteImage(imageId: string): Promise<void>;
  /** Opens a cache file, for a document that is about to be shared. */
  createTemporaryFile(name: string, mimeType: string): FileWriter;
  /** Returns the value that this platform's `FormData` takes for `file`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  deleteAllFiles(): Promise<void>;
}

export interface ConnectivityService {
  /** Both functions return a function that ends the subscription. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  subscribeToForeground(listener: () => void): () => void;
}

export interface PickedFile extends LocalFile {
  byteCount: number | null;
}

/** `width` and `height` are 0 when the file is not a readable image. */
export interface PickedImage extends PickedFile {
  width: number;
  height: number;
}

export type ContactPickResult =
  { outcome: 'picked'; name: string; phones: string[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PickerService {
  /** Resolves to an empty array when the user cancels. */
  pickImages(selectionLimit: number): Promise<PickedImage[]>;
  pickDocument(): Promise<PickedFile | null>;
  pickContact(): Promise<ContactPickResult>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  renderPdf(html: string, name: string): Promise<LocalFile>;
  /** Renders a mounted view with `collapsable={false}` as a PNG. */
  captureView(view: RefObject<View | null>, name: string): Promise<LocalFile>;
}

export interface DatePickerProps {
  title: string;
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export interface ImageViewerProps {
  uri: string;
  onClose: () => void;
}

/** What storage, sign-in and sync need from the device. None of it involves a screen. */
export interface CoreServices {
  apiUrl: string;
  deviceDescription: { label: string; kind: 'phone' | 'tablet' };
  openDatabase(): Promise<SqlConnection>;
  secrets: SecretStore;
  crypto: CryptoService;
  systemClock: SystemClock;
  files: FileService;
  connectivity: ConnectivityService;
  reportError(error: unknown): void;
}

/** What screens need from the device. `DatePicker` and `ImageViewer` are open while they are mounted. */
export interface InterfaceServices {
  pickers: PickerService;
  sharing: SharingService;
  DatePicker: ComponentType<DatePickerProps>;
  ImageViewer: ComponentType<ImageViewerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

/** An entry point passes these to the root component. */
export type PlatformServices = CoreServices & InterfaceServices;
