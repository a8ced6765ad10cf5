<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="dark" />
    <title>Stargazing Forecast</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #020617;
        color: #e2e8f0;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid #a5b4fc;
        outline-offset: -2px;
      }
      /* React Native's defaults, for the twins in components/primitives. Any style outranks them. */
      :where(.box, .text) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.box) {
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line, .few-lines) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        white-space: nowrap;
      }
      :where(.few-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      button:not([aria-disabled='true']) {
        cursor: pointer;
        touch-action: manipulation;
      }
      button:not([aria-disabled='true']):active {
        opacity: 0.75;
      }
      /* The slider: a thumb cannot be styled inline. Its colours come from the theme. */
      input[type='range'] {
        appearance: none;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 24px;
        height: 24px;
        border-radius: 50%;
        background: var(--thumb);
      }
      input[type='range']::-moz-range-thumb {
        width: 24px;
        height: 24px;
        border: 0;
        border-radius: 50%;
        background: var(--thumb);
      }
      @font-face {
        font-family: Inter-Regular;
        src: url(/app/fonts/Inter-Regular.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/app/fonts/Inter-Medium.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/app/fonts/Inter-SemiBold.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/app/fonts/Inter-Bold.ttf);
        font-display: swap;
      }
    </style>
  </head>
  <body>
    <noscript>Stargazing Forecast needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
