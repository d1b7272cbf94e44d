appId: app.sprueborn
name: Prime a whole box at once, and undo it
---
- runFlow: steps/start-with-a-box.yaml
- tapOn:
    id: 'nav-more'
- tapOn:
    id: 'link-inventory'
- longPressOn:
    id: 'row-unit-.*'
- assertVisible: 1 selected
- runFlow:
    when:
      platform: Android
    commands:
      - back
      - assertNotVisible: 1 selected
      - longPressOn:
          id: 'row-unit-.*'
- tapOn:
    id: 'button-select-all'
- tapOn:
    id: 'button-batch-status'
- tapOn:
    id: 'button-move-primed'
- assertNotVisible: 'Unbuilt: change status of .*'
- tapOn:
    id: 'button-undo'
- assertVisible: 'Unbuilt: change status of Overlord'
