appId: app.sprueborn
---
- runFlow: start-as-guest.yaml
- tapOn:
    id: 'fab-add'
- tapOn:
    id: 'search-catalogue'
- inputText: necrons patrol
- tapOn:
    id: 'button-add-p.box.combat-patrol-necrons-2023'
- assertVisible:
    id: 'button-undo'
- tapOn:
    id: 'button-back'
- assertVisible: '.*5 units · 18 models.*'
