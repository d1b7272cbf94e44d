/* React Native's defaults, in a layer so that any style given to an element outranks them. */
@layer {
  .box,
  .words {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
  }

  .box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  .words {
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .selectable {
    -webkit-user-select: text;
    user-select: text;
  }

  .one-line {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .few-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    max-width: 100%;
    overflow: clip;
  }

  /* Without `user-select`, a browser places a text caret at every tap, which takes a walk over the page. */
  .press {
    background: none;
    cursor: pointer;
    touch-action: manipulation;
    -webkit-user-select: none;
    user-select: none;
  }

  .press:disabled {
    cursor: default;
  }
}

h1:focus-visible {
  align-self: flex-start;
  outline-offset: 4px;
}

/* A scrolling page fills its screen, which would clip a ring drawn outside it. */
div[tabindex='0']:not([role]):focus-visible {
  outline-offset: -2px;
}

/* Its ring goes round the whole row. Its own would trace whatever overflows it. */
.spread:focus-visible {
  outline: none;
}

.spread:focus-visible::before {
  outline: auto 1px CanvasText;
  outline-offset: -2px;
}

/* A control's `color` is its tint. */
.spread:focus-visible::before,
.spread:enabled:active::before {
  content: '';
  position: absolute;
  inset: 0;
  pointer-events: none;
}

@media (hover: hover) {
  .spread:enabled:hover::before {
    content: '';
    position: absolute;
    inset: 0;
    pointer-events: none;
  }

  .wash:enabled:hover,
  .spread:enabled:hover::before {
    background-color: color-mix(in srgb, currentColor 45%, transparent);
  }
}

.wash:enabled:active,
.spread:enabled:active::before {
  background-color: currentColor;
}

.fade:enabled:active {
  opacity: 0.6;
}
