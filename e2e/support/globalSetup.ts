export { exportPreview as setup } from "../../scripts/expoExport";
