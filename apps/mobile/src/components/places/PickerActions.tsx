import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNavigation } from "../../contexts/NavigationContext";
import { useLocationAccess } from "../../hooks/useLocationAccess";
import { useManualSolarPlace } from "../../hooks/useSolarLocation";
import { Card } from "../common/Card";
import { ActionRow } from "../common/Rows";

type PickerActionsProps = { onClear: () => void };

export function DestinationActions({ onClear }: PickerActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ActionRow glyph={LocateFixed} title={t("useLocalTime")} onPress={onClear} />
    </Card>
  );
}

export function ManualCityActions({ onClear }: PickerActionsProps): ReactElement | null {
  const { t } = useTranslation("places");
  const { pop } = useNavigation();
  const { permission, changeAccess } = useLocationAccess();
  const manualPlace = useManualSolarPlace();

  function allowLocation(): void {
    changeAccess();
    pop();
  }

  if (permission === "granted" && !manualPlace) {
    return null;
  }
  return (
    <Card>
      {permission !== "granted" && (
        <ActionRow glyph={LocateFixed} title={t("allowLocation")} onPress={allowLocation} />
      )}
      {manualPlace && (
        <ActionRow
          glyph={MapPinOff}
          title={t("removeManualCity", { city: manualPlace.name })}
          onPress={onClear}
        />
      )}
    </Card>
  );
}
