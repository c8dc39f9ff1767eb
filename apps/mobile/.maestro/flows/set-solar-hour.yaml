appId: app.noonmark
---
# Maestro cannot set the clock, so the device moves to the longitude where it is SOLAR_HOUR now.
- evalScript: ${output.utcHour = (Date.now() / 3600000) % 24}
- evalScript: ${output.longitude = (((Number(SOLAR_HOUR) - output.utcHour) * 15 + 540) % 360) - 180}
- setLocation:
    latitude: 1
    longitude: ${output.longitude}
