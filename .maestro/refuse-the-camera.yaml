appId: app.sprueborn
name: A refused camera is explained, with a way to Settings
---
- runFlow: steps/start-as-guest.yaml
- launchApp:
    permissions:
      camera: deny
- tapOn:
    id: 'button-open-scan'
- tapOn:
    text: Don.t allow
    optional: true
- assertVisible:
    id: 'notice-camera-refused'
- assertVisible:
    id: 'button-open-settings'
