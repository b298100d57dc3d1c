import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Preferences } from "@tonada/core/contract/user";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const DEFAULT_PREFERENCES: Preferences = {
  script: "simplified",
  phonetic: "pinyin",
  theme: "system",
  reminderTime: null,
  remindersOn: false,
  showsReading: true,
  showsTranslation: true,
  fadesReading: false,
  autoplaysAudio: true,
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: "tonada.preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
