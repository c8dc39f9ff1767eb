appId: app.noonmark
name: "Acceptance 3 - a tap switches remaining and elapsed"
---
- runFlow: flows/launch-fresh-install.yaml
- assertVisible: left today
- tapOn:
    id: main.countdown
- assertVisible: elapsed today
