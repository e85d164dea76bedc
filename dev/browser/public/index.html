<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Ambavi</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #070b1f;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }

      .stage {
        display: flex;
        flex: 1;
        align-items: center;
        justify-content: center;
        gap: 48px;
      }
      .stage iframe {
        display: block;
        width: 100%;
        height: 100%;
        border: 0;
      }
      .phone {
        width: 100%;
        height: 100%;
      }
      .stage aside {
        display: none;
        width: 260px;
        color: #a3a9c2;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      .stage h1 {
        color: #fff;
        font-size: 24px;
        font-weight: 600;
      }
      .stage p {
        margin-top: 12px;
      }
      .stage strong {
        color: #fff;
      }
      @media (min-width: 500px) {
        .stage {
          background: #171c33;
        }
        .phone {
          box-sizing: content-box;
          width: 390px;
          height: min(844px, 100vh - 48px);
          overflow: hidden;
          border: 8px solid #000;
          border-radius: 30px;
          box-shadow:
            0 0 0 1px #2a3152,
            0 24px 64px #0008;
        }
      }
      @media (min-width: 820px) {
        .stage aside {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <template id="phone-frame">
      <main class="stage">
        <div class="phone"><iframe title="Ambavi" allow="autoplay; clipboard-write"></iframe></div>
        <aside>
          <h1>Ambavi</h1>
          <p>A browser preview of the phone app. Purchases cost nothing here.</p>
          <p>Buy a tour, start it, and press <strong>Simulate the walk</strong>.</p>
          <p>
            The <strong>Debug</strong> tab on the phone's right edge switches the network,
            permissions and failures.
          </p>
        </aside>
      </main>
    </template>
  </body>
</html>
