import type { SolarLocation } from "@noonmark/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useActiveLocation } from "../../hooks/useSolarLocation";
import { TEST_IDS } from "../../testing/testIds";
import { Button } from "../common/Button";
import { EmptyState } from "../common/Notice";
import { DateStepper } from "./DateStepper";
import { DayEventList } from "./DayEventList";
import { DaylightSummary } from "./DaylightSummary";
import { MoonCard } from "./MoonCard";
import { useDayDetails } from "./useDayDetails";
import { YearChartSection } from "./YearChartSection";

type LocatedDetailsProps = { location: SolarLocation; timeZone: string };

function LocatedDetails({ location, timeZone }: LocatedDetailsProps): ReactElement {
  const { day, details, nextEventKind, stepDays, selectToday } = useDayDetails(
    location.coordinates,
    timeZone,
  );
  return (
    <View className="gap-3">
      <DateStepper day={day} onStep={stepDays} onSelectToday={selectToday} />
      <DaylightSummary day={day} details={details} location={location} />
      <DayEventList day={day} events={details.events} nextEventKind={nextEventKind} />
      <MoonCard day={day} />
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
  return (
    <View>
      {location ? (
        <LocatedDetails location={location} timeZone={timeZone} />
      ) : (
        <EmptyState glyph={MapPin} title={t("noLocation.title")} body={t("noLocation.body")}>
          <Button label={t("common:setLocation")} onPress={onChooseCity} />
        </EmptyState>
      )}
      <Button
        variant="text"
        glyph={Sparkles}
        label={t("funFact")}
        onPress={onOpenFact}
        testID={TEST_IDS.details.funFact}
      />
    </View>
  );
}
