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
      // A browser has one focus, and a screen reader's must not interrupt typing.
      if (view instanceof HTMLElement && !(document.activeElement instanceof HTMLInputElement)) {
        if (!view.hasAttribute("tabindex")) {
          view.tabIndex = -1;
        }
        view.focus({ preventScroll: true });
      }
    },
  };
}

/**
 * Adds what a browser needs and a phone implies: there, aria-hidden also removes controls from focus
 * navigation, and a heading has no level.
 */
export function completeAriaAttributes(): void {
  new MutationObserver(() => {
    for (const heading of document.querySelectorAll('[role="heading"]:not([aria-level])')) {
      heading.ariaLevel = "1";
    }
    for (const element of document.querySelectorAll<HTMLElement>("[aria-hidden], [inert]")) {
      element.inert =
        element.ariaHidden === "true" && element.querySelector(FOCUSABLE_SELECTOR) !== null;
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ["aria-hidden"] });
}
