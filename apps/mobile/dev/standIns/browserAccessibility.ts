import type { ScreenReader } from "@noonmark/platform";

const FOCUSABLE_SELECTOR = "button, input, [tabindex]";

/** Speaks through a live region that is outside the viewport. */
export function createPreviewScreenReader(): ScreenReader {
  const liveRegion = document.createElement("div");
  liveRegion.role = "status";
  liveRegion.style.cssText = "position: fixed; left: -10000px";
  document.body.append(liveRegion);
  return {
    announce(message) {
      liveRegion.textContent = message;
    },
    focus(view) {
      if (view instanceof HTMLElement) {
        if (!view.hasAttribute("tabindex")) {
          view.tabIndex = -1;
        }
        view.focus({ preventScroll: true });
      }
    },
  };
}

/** On a phone, aria-hidden also removes controls from focus navigation. A browser needs inert. */
export function mirrorAriaHiddenToInert(): void {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>("[aria-hidden], [inert]")) {
      element.inert =
        element.ariaHidden === "true" && element.querySelector(FOCUSABLE_SELECTOR) !== null;
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ["aria-hidden"] });
}
