import { create } from 'zustand';

interface AnchorFrame {
  height: number;
  /** The space below the anchor while the keyboard is closed: the tab bar or the safe area. */
  bottomInset: number;
}

interface ToastLayoutState {
  /** The visible views that a toast must not cover. Only `ToastAnchor` writes it. */
  anchors: AnchorFrame[];
  /** Includes the toast's margins, and is 0 while none is visible. Only `ToastCard` writes it. */
  toastHeight: number;
}

export const useToastLayoutStore = create<ToastLayoutState>()(() => ({ anchors: [], toastHeight: 0 }));
