appId: app.noonmark
name: "Acceptance 1 - the progress style persists"
---
- runFlow: flows/launch-fresh-install.yaml
- swipe:
    from:
      id: progress.pager
    direction: LEFT
- assertVisible: "Progress style: Dots"
- launchApp
- assertVisible: "Progress style: Dots"
