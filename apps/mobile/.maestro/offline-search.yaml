appId: app.noonmark
name: "Acceptance 10 - offline search"
# iOS simulators have no airplane mode.
tags:
  - android-only
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: flows/launch-fresh-install.yaml
- setAirplaneMode: enabled
- tapOn:
    id: main.destination
- tapOn:
    id: places.search
- inputText: Par
- assertVisible: "Offline: showing built-in cities"
- assertVisible: "Paris.*"
- assertNotVisible: Something went wrong
