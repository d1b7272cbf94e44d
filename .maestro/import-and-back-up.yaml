appId: app.sprueborn
name: Paste a spreadsheet, then back up through the share sheet
---
- runFlow: steps/start-as-guest.yaml
- tapOn:
    id: 'nav-more'
- tapOn:
    id: 'link-transfer'
- tapOn:
    id: 'button-paste'
- tapOn:
    id: 'field-paste'
- inputText: Unit,Models
- pressKey: Enter
- inputText: Necron Warriors,10
- tapOn:
    id: 'button-save'
- tapOn:
    id: 'button-import'
- assertVisible: 1 unit imported
- scrollUntilVisible:
    element:
      id: 'button-backup'
- tapOn:
    id: 'button-backup'
- assertVisible: 'Sprueborn-backup.*'
