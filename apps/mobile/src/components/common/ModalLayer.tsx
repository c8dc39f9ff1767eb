import { type ReactElement, type ReactNode, type RefObject, useEffect } from "react";
import { Modal, type View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PaletteProvider } from "../../contexts/PaletteContext";
import { useServices } from "../../contexts/ServicesContext";

// The screen reader ignores a focus request until the native modal has been removed.
const FOCUS_RETURN_DELAY_MS = 300;

export type ModalProps = {
  label: string;
  /** The control that opened the modal. The screen reader's focus returns to it. */
  openerRef: RefObject<View | null>;
  /** Receives the focus instead when the modal's action removes the opener. */
  fallbackRef?: RefObject<View | null>;
  onClose: () => void;
};

type ModalLayerProps = ModalProps & { animationType: "none" | "fade"; children: ReactNode };

/** A native modal, which holds the screen reader's focus and receives Android Back. */
export function ModalLayer({
  label,
  openerRef,
  fallbackRef,
  onClose,
  animationType,
  children,
}: ModalLayerProps): ReactElement {
  const { clock, screenReader } = useServices().adapters;

  useEffect(() => {
    function focusOpener(): void {
      const view = openerRef.current ?? fallbackRef?.current;
      if (view) {
        screenReader.focus(view);
      }
    }
    return () => {
      clock.startTimer(focusOpener, FOCUS_RETURN_DELAY_MS);
    };
  }, [clock, screenReader, openerRef, fallbackRef]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window and needs its own gesture root. */}
      <GestureHandlerRootView>
        <PaletteProvider kind="surface">{children}</PaletteProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
