import { useState } from "react";

import { useServices } from "../../contexts/ServicesContext";

type OnboardingState = { isPrompting: boolean; completeOnboarding: () => Promise<void> };

export function useOnboarding(): OnboardingState {
  const { locationStore, settingsStore } = useServices();
  const [isPrompting, setIsPrompting] = useState(false);

  async function completeOnboarding(): Promise<void> {
    setIsPrompting(true);
    await locationStore.requestPermission();
    settingsStore.update({ onboardingCompleted: true });
  }

  return { isPrompting, completeOnboarding };
}
