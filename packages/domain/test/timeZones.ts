import { getFixturePath } from "./fixturePath";
import { readCsv } from "./readCsv";

/** Every canonical zone of ICU. A fixed list keeps seeded samples equal across Node versions. */
export const TIME_ZONES = readCsv(getFixturePath("time_zones.csv"), ["tz"]).map(({ tz }) => tz);
