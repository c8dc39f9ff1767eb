appId: app.noonmark
name: "Acceptance 11 - the theme persists"
---
- runFlow: flows/launch-fresh-install.yaml
- runFlow:
    file: flows/tap-setting.yaml
    env:
      SETTING_ID: settings.theme.minimalDark
- launchApp
- tapOn:
    id: main.settings
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible:
          id: settings.theme.minimalDark
          checked: true
# On iOS a choice is a selected button.
- runFlow:
    when:
      platform: iOS
    commands:
      - assertVisible:
          id: settings.theme.minimalDark
          selected: true
