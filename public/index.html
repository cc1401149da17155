<!doctype html>
<!--
  The browser preview. Expo injects the phone entry point before the closing body tag. That tag is
  optional in HTML and is omitted here, so the page loads only dev/index.tsx.
-->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Spruebook</title>
    <style>
      html, body { height: 100%; margin: 0; overflow: hidden; background: #cdd5df; }
      #root { position: relative; display: flex; max-width: 430px; height: 100%; margin: 0 auto; overflow: hidden; background: #0d1321; }
      * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }
      input, textarea { outline: none; }

      /* A covered screen keeps its layout on a phone. Without one, its list would mount every row. */
      #root div[style*='display: none'] { display: flex !important; visibility: hidden; }

      /* Gives react-native-web's switch the proportions and thumb color of a native one. */
      div:has(> input[role='switch']) { width: 48px !important; height: 28px !important; }
      div:has(> input[role='switch']) > div:first-child { height: 100%; border-radius: 14px !important; }
      div:has(> input[role='switch']) > div:nth-child(2) { top: 3px; left: 3px; width: 22px !important; height: 22px !important; margin: 0 !important; background: #fff !important; }
      div:has(> input[role='switch']:checked) > div:nth-child(2) { left: 23px; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
