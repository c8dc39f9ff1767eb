appId: app.noonmark
---
# Fails when the fact on screen is already in output.facts.
- copyTextFrom:
    id: facts.text
- assertTrue: ${output.facts.indexOf(maestro.copiedText) === -1}
- evalScript: ${output.facts.push(maestro.copiedText)}
