appId: app.sprueborn
name: A painting timer outlives the app
---
- runFlow: steps/start-as-guest.yaml
- tapOn:
    id: 'nav-workbench'
- tapOn:
    id: 'tab-sessions'
- tapOn:
    id: 'button-start-timer'
- assertVisible:
    id: 'bar-timer'
- launchApp
- tapOn:
    id: 'button-stop'
- tapOn:
    id: 'button-save'
- assertVisible: '.* logged'
- assertNotVisible:
    id: 'bar-timer'
