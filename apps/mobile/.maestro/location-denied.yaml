appId: app.noonmark
name: "Acceptance 9 - a manual city when location is denied"
---
- launchApp:
    clearState: true
    permissions:
      all: deny
- tapOn:
    id: onboarding.continue
# Android shows its prompt for a permission that Maestro has denied.
- runFlow:
    when:
      visible: "Don.t allow"
    commands:
      - tapOn: "Don.t allow"
- assertVisible:
    id: main.countdown
- tapOn:
    id: main.setLocation
- runFlow:
    file: flows/pick-city.yaml
    env:
      CITY: Lisbon
- assertVisible: "(Sunrise|Sunset) in .*"
- assertNotVisible:
    id: main.setLocation
