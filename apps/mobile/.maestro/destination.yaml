appId: app.noonmark
name: "Acceptance 4 - a destination at a half-hour offset"
---
- runFlow: flows/launch-fresh-install.yaml
- tapOn:
    id: main.destination
- runFlow:
    file: flows/pick-city.yaml
    env:
      CITY: Kolkata
- assertVisible: 'Destination: Kolkata, UTC\+5:30'
- assertVisible: "left in Kolkata.*"
# Kolkata's sunrise is between 04:50 and 06:20 all year.
- assertVisible: "(Sunrise,? )?0?(4:5[0-9]|5:[0-5][0-9]|6:[0-2][0-9])(.AM)?"
