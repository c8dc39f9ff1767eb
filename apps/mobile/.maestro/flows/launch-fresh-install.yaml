appId: app.noonmark
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn:
    id: onboarding.continue
- assertVisible:
    id: main.countdown
