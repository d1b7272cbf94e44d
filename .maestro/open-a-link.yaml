appId: app.sprueborn
name: A link opens its screen from a cold start
---
- runFlow: steps/start-with-a-box.yaml
- stopApp
- openLink: sprueborn://insurance
- tapOn:
    text: Open
    optional: true
- assertVisible:
    id: 'hero-valuation'
- tapOn:
    id: 'button-back'
- assertVisible:
    id: 'nav-collection'
