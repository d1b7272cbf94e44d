# Maestro cannot hold a box up to the camera, so the code is typed.
appId: app.sprueborn
name: Open the camera, and add a box by its barcode
---
- runFlow: steps/start-as-guest.yaml
- tapOn:
    id: 'button-open-scan'
- assertVisible:
    id: 'camera'
- tapOn:
    id: 'field-barcode'
- inputText: '5011921194285'
- tapOn:
    id: 'button-find-box'
- assertVisible: 'Combat Patrol: Necrons'
- tapOn: Add box
- assertVisible:
    id: 'button-undo'
- tapOn:
    id: 'button-back'
- assertVisible:
    id: 'row-faction-necrons'
