import type { SolarLocation } from "@noonmark/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useActiveLocation } from "../../hooks/useSolarLocation";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { EmptyState } from "../common/Notice";
import { DateStepper } from "./DateStepper";
import { DayEventList } from "./DayEventList";
import { DaylightSummary } from "./DaylightSummary";
import { MoonCard } from "./MoonCard";
import { useDayDetails } from "./useDayDetails";
import { YearChartSection } from "./YearChartSection";

function FunFactButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("details");
  return (
    <Button
      variant="text"
      glyph={Sparkles}
      label={t("funFact")}
      onPress={onPress}
      testID={TEST_IDS.details.funFact}
    />
  );
}

function LocationSource({ location }: { location: SolarLocation }): ReactElement {
  const { t } = useTranslation("details");
  const city = "place" in location ? location.place.name : "";
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon glyph={MapPin} size={14} tone="secondary" />
      <AppText size="caption" tone="secondary" className="shrink">
        {t(`source.${location.source}`, { city })}
      </AppText>
    </View>
  );
}

type LocatedDetailsProps = { location: SolarLocation; timeZone: string; onOpenFact: () => void };

function LocatedDetails({ location, timeZone, onOpenFact }: LocatedDetailsProps): ReactElement {
  const { day, details, nextEventKind, stepDays, selectToday } = useDayDetails(
    location.coordinates,
    timeZone,
  );
  return (
    <View className="gap-2">
      <DateStepper day={day} onStep={stepDays} onSelectToday={selectToday} />
      <DaylightSummary day={day} details={details} />
      <DayEventList day={day} events={details.events} nextEventKind={nextEventKind} />
      <MoonCard day={day} />
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <LocationSource location={location} />
        <FunFactButton onPress={onOpenFact} />
      </View>
      <YearChartSection day={day} details={details} onStep={stepDays} />
    </View>
  );
}

type DayDetailsContentProps = { onOpenFact: () => void; onChooseCity: () => void };

export function DayDetailsContent({
  onOpenFact,
  onChooseCity,
}: DayDetailsContentProps): ReactElement {
  const { t } = useTranslation(["details", "common"]);
  const { location, timeZone } = useActiveLocation();
  if (location) {
    return <LocatedDetails location={location} timeZone={timeZone} onOpenFact={onOpenFact} />;
  }
  return (
    <View>
      <EmptyState glyph={MapPin} title={t("noLocation.title")} body={t("noLocation.body")}>
        <Button label={t("common:setLocation")} onPress={onChooseCity} />
      </EmptyState>
      <FunFactButton onPress={onOpenFact} />
    </View>
  );
}
