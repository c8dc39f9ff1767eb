appId: app.noonmark
---
# Opens Settings and taps the control whose test ID is SETTING_ID.
- tapOn:
    id: main.settings
- scrollUntilVisible:
    element:
      id: ${SETTING_ID}
- tapOn:
    id: ${SETTING_ID}
