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

export interface FileAdapter {
  /** Copies a file out of the cache directory, which the system may clear, and returns its new URI. */
  persistFile(uri: string): Promise<string>;
  /** Returns the file as a value for `FormData.append`. */
  readFile(uri: string): Promise<Blob>;
  deleteFile(uri: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface DateTimePickerProps {
  initialValue: Date;
  minimumDate: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PinMapProps {
  center: Coordinates;
  pin: Coordinates | null;
  onPinChange(pin: Coordinates): void;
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
