import type { ComponentType } from 'react';

export interface SignInAdapter {
  /** Resolves to null if the user closes the account picker. */
  requestIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The multipart fields besides `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress(fraction: number): void;
}

interface UploadResponse {
  status: number;
  headers?: Record<string, string>;
  body: string;
}

export interface FileAdapter {
  /** Copies a file out of the cache directory, which the system may clear, and returns a URI to store. */
  persistFile(uri: string, userId: string): Promise<string>;
  /** Returns the current URI of a persisted file, or null if the file no longer exists. */
  resolveUri(storedUri: string): string | null;
  /** Posts a JPEG as the multipart field `file`. Rejects only if no response arrives. */
  uploadFile(uri: string, request: UploadRequest): Promise<UploadResponse>;
  deleteFile(storedUri: string): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}

export interface DateTimePickerProps {
  initialValue: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PinMapProps {
  /** The map moves when this changes. */
  center: Coordinates;
  pin: Coordinates | null;
  onPinChange(pin: Coordinates): void;
  /** Called if the map cannot load. */
  onError(): void;
}

export interface PushMessage {
  notificationId: string;
  /** True if the user tapped the system notification. */
  isOpened: boolean;
}

export interface PushGateway {
  register(): Promise<string>;
  /** Returns a function that removes the listener. */
  onNotification(listener: (message: PushMessage) => void): () => void;
}

/** Everything that differs between entry points. */
export interface Adapters {
  apiUrl: string;
  signIn: SignInAdapter;
  tokenStorage: TokenStorage;
  files: FileAdapter;
  /** Shown while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Absent when the build has no map keys. */
  PinMap?: ComponentType<PinMapProps>;
  pushGateway?: PushGateway;
}
