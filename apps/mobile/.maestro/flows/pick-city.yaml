appId: app.noonmark
---
# Searches for CITY in the open picker and selects the first row.
- tapOn:
    id: places.search
- inputText: ${CITY}
- tapOn:
    id: "places.row.*"
    index: 0
