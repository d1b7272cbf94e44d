appId: app.sprueborn
name: Finish part of a squad, and find it after a restart
---
- runFlow: steps/start-with-a-box.yaml
- tapOn:
    id: 'row-faction-necrons'
- scrollUntilVisible:
    element: '.*change status of Necron Warriors'
- tapOn: '.*change status of Necron Warriors'
- tapOn:
    id: 'chip-move-one'
- tapOn:
    id: 'stepper-move-more'
- tapOn:
    id: 'stepper-move-more'
- tapOn:
    id: 'button-move-finished'
- assertVisible: '.*3 models finished today.*'
- launchApp
- assertVisible: '.*15 unbuilt, 3 finished.*'
