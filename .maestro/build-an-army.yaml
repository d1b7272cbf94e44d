appId: app.sprueborn
name: Build an army, see its gap and share its tournament list
---
- runFlow: steps/start-with-a-box.yaml
- tapOn:
    id: 'nav-armies'
- tapOn:
    id: 'button-new-army'
- tapOn:
    id: 'field-army-name'
- inputText: Tomb patrol
- tapOn:
    id: 'button-save'
- tapOn:
    id: 'button-add-owned'
- tapOn:
    id: 'button-select-all'
- tapOn: Add to army
- tapOn:
    id: 'tab-gap'
- assertVisible:
    id: 'tile-build'
- tapOn:
    id: 'button-tournament-pdf'
- extendedWaitUntil:
    visible: 'Tomb-patrol.*'
    timeout: 30000
