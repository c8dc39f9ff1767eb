export type { WidgetLabels } from "./widgetLabels";
export { buildWidgetSnapshot, type WidgetSnapshot } from "./widgetSnapshot";
