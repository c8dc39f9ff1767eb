import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useNavigation } from "../../contexts/NavigationContext";
import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import { useScreenFocus } from "../../hooks/useScreenFocus";
import { useHasTightMargins } from "../../hooks/useScreenSpace";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SystemBars } from "./SystemBars";
import { UnsavedChangesBanner } from "./UnsavedChangesBanner";

const TITLE_SIZE = 22;
const MAX_TITLE_SCALE = 1.25;

type ScreenLayoutProps = {
  title: string;
  /** Stays below the title while the content scrolls. */
  toolbar?: ReactNode;
  children: ReactNode;
};

export function ScreenLayout({ title, toolbar, children }: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { pop } = useNavigation();
  const { fontScale } = useDisplayPreferences();
  const insets = useSafeAreaInsets();
  const gutterClass = useHasTightMargins() ? "px-1.5" : "px-4";
  const titleRef = useRef<View>(null);
  useScreenFocus(titleRef);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <SystemBars />
      <View className="w-full max-w-content self-center">
        <View className="flex-row items-center py-1 pl-1.5 pr-4">
          <IconButton
            glyph={ChevronLeft}
            label={t("back")}
            onPress={pop}
            testID={TEST_IDS.navigation.back}
          />
          <View ref={titleRef} accessible role="heading" className="flex-1">
            <AppText size={TITLE_SIZE * Math.min(fontScale, MAX_TITLE_SCALE)} weight="semibold">
              {title}
            </AppText>
          </View>
        </View>
        {toolbar && <View className={`pb-2 pt-1 ${gutterClass}`}>{toolbar}</View>}
      </View>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <View
            className={`w-full max-w-content gap-4 self-center pt-2 ${gutterClass}`}
            style={{ paddingBottom: insets.bottom + 24 }}
          >
            <UnsavedChangesBanner />
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
