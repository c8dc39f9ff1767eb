appId: app.noonmark
name: "Acceptance 8 - a sunrise alert 15 minutes early"
---
- setLocation:
    latitude: 52.52
    longitude: 13.41
- runFlow: flows/launch-fresh-install.yaml
- runFlow:
    file: flows/tap-setting.yaml
    env:
      SETTING_ID: settings.alerts
- tapOn:
    id: alerts.sunrise.toggle
- repeat:
    times: 3
    commands:
      - tapOn:
          id: alerts.sunrise.earlier
- assertVisible: 15 min before
- assertVisible: "Next alert (today|tomorrow) at .*"
