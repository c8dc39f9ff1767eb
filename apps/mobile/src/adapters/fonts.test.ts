import { loadAsync } from "expo-font";
import { expect, test, vi } from "vitest";

import { loadFonts } from "./fonts";

vi.mock("expo-font", () => ({ loadAsync: vi.fn() }));
vi.mock("@expo-google-fonts/outfit/300Light", () => ({ Outfit_300Light: 1 }));
vi.mock("@expo-google-fonts/outfit/400Regular", () => ({ Outfit_400Regular: 2 }));
vi.mock("@expo-google-fonts/outfit/500Medium", () => ({ Outfit_500Medium: 3 }));
vi.mock("@expo-google-fonts/outfit/600SemiBold", () => ({ Outfit_600SemiBold: 4 }));

test("loadFonts loads each bundled asset under its family name", async () => {
  await loadFonts();

  expect(loadAsync).toHaveBeenCalledWith({
    Outfit_300Light: 1,
    Outfit_400Regular: 2,
    Outfit_500Medium: 3,
    Outfit_600SemiBold: 4,
  });
});
