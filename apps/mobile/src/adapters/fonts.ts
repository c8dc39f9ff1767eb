import { Outfit_300Light } from "@expo-google-fonts/outfit/300Light";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { loadAsync } from "expo-font";

export function loadFonts(): Promise<void> {
  return loadAsync({ Outfit_300Light, Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold });
}
