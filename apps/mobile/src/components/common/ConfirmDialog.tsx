import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BACKDROP_COLOR } from "../../theme/palettes";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ModalLayer, type ModalProps } from "./ModalLayer";

type ConfirmDialogProps = ModalProps & {
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
};

export function ConfirmDialog({
  body,
  confirmLabel,
  onConfirm,
  ...modalProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { label, onClose } = modalProps;

  return (
    <ModalLayer animationType="fade" {...modalProps}>
      <View
        className="flex-1 items-center justify-center px-5"
        style={{ paddingVertical: Math.max(insets.top, insets.bottom) }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0"
          style={{ backgroundColor: BACKDROP_COLOR }}
        />
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-dialog shrink rounded-sheet border border-divider bg-surface"
        >
          <ScrollView contentContainerClassName="gap-2 px-5 pt-5" alwaysBounceVertical={false}>
            <AppText role="heading" size="heading" weight="semibold">
              {label}
            </AppText>
            <AppText size="detail" tone="secondary">
              {body}
            </AppText>
          </ScrollView>
          <View className="flex-row flex-wrap gap-2 p-5">
            <Button variant="outlined" label={t("cancel")} onPress={onClose} className="grow" />
            <Button label={confirmLabel} onPress={onConfirm} className="grow" />
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}
