export { buildWidgetSnapshot, type WidgetSnapshot } from "./widgetSnapshot";
