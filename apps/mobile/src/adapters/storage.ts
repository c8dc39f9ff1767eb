import type { KeyValueStorage } from "@noonmark/platform";
import AsyncStorage from "@react-native-async-storage/async-storage";

export function createStorage(): KeyValueStorage {
  return {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  };
}
