import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { SheetFrame } from './SheetFrame';
import { Row } from './Stack';

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** The buttons, which stay above the keyboard. */
  footer?: ReactNode;
  /** Adds a button that closes the sheet, in one row with `footer`. */
  cancelLabel?: string;
  /** While true, every way of closing the sheet asks before it calls `onClose`. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet, shown while it is mounted. */
export function Sheet({ title, onClose, children, footer, cancelLabel, hasUnsavedInput }: SheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = () => (hasUnsavedInput ? setIsConfirmingDiscard(true) : onClose());
  // A tap outside is the only way to close iOS's number pad.
  const handleBackdropPress = () =>
    hasUnsavedInput && KeyboardController.isVisible() ? Keyboard.dismiss() : requestClose();

  const buttons = cancelLabel ? (
    <Row align="stretch">
      {footer}
      <Button grows variant="secondary" label={cancelLabel} onPress={requestClose} />
    </Row>
  ) : (
    footer
  );
  return (
    <>
      <SheetFrame
        title={title}
        footer={buttons}
        isCovered={isConfirmingDiscard}
        onClose={requestClose}
        onBackdropPress={handleBackdropPress}
      >
        {children}
      </SheetFrame>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onKeep={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
