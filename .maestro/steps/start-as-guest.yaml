appId: app.sprueborn
---
- launchApp:
    clearState: true
    clearKeychain: true
- tapOn:
    id: 'button-guest'
- assertVisible:
    id: 'empty-collection'
