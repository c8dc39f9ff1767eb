import alerts from "./alerts.json";
import common from "./common.json";
import details from "./details.json";
import facts from "./facts.json";
import format from "./format.json";
import main from "./main.json";
import places from "./places.json";
import settings from "./settings.json";
import widget from "./widget.json";

export const en = { alerts, common, details, facts, format, main, places, settings, widget };
