import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "../common/ScreenLayout";
import { PlacePickerContent } from "./PlacePickerContent";
import { SearchField } from "./SearchField";
import type { PickerPurpose } from "./usePlacePicker";

export function PlacePickerScreen({ purpose }: { purpose: PickerPurpose }): ReactElement {
  const { t } = useTranslation("places");
  const [inputText, setInputText] = useState("");
  // Deferred, so that a keystroke shows in the field without waiting for the rows.
  const query = useDeferredValue(inputText.trim().replace(/\s+/g, " "));

  return (
    <ScreenLayout
      title={t(`title.${purpose}`)}
      toolbar={<SearchField text={inputText} onChangeText={setInputText} />}
    >
      <PlacePickerContent purpose={purpose} query={query} />
    </ScreenLayout>
  );
}
