appId: app.noonmark
name: "Acceptance 6 - the moon marks the arc at night"
---
- runFlow:
    file: flows/set-solar-hour.yaml
    env:
      SOLAR_HOUR: "0"
- runFlow: flows/launch-fresh-install.yaml
- assertVisible: "Moon marker, .* percent of the night.*"
