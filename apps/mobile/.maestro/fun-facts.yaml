appId: app.noonmark
name: "Acceptance 7 - 15 distinct solar facts in Spanish"
---
- runFlow:
    file: flows/set-solar-hour.yaml
    env:
      SOLAR_HOUR: "12"
- runFlow: flows/launch-fresh-install.yaml
- assertVisible: "Sun marker, .*"
- runFlow:
    file: flows/tap-setting.yaml
    env:
      SETTING_ID: settings.language.es
- tapOn:
    id: navigation.back
- longPressOn:
    id: main.arc
- assertVisible: "Sobre el Sol"
- evalScript: ${output.facts = []}
- runFlow: flows/record-fact.yaml
- repeat:
    times: 14
    commands:
      - tapOn:
          id: facts.next
      - runFlow: flows/record-fact.yaml
