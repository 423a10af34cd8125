<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" />
    <style>
      /* `paper`, `wash` and `accent` of src/ui/tokens.ts */
      :root {
        --paper: #f8f2e4;
        --wash: #ece3cf;
        --accent: #1b5244;
        color-scheme: light;
        background: var(--paper);
      }
      :root[data-scheme='dark'] {
        --paper: #0d0e0c;
        --wash: #23261f;
        --accent: #8bb8a1;
        color-scheme: dark;
      }
      /* Quick taps must count, not zoom. The property is not inherited, and pinching still zooms. */
      * {
        touch-action: manipulation;
      }
      /* Inset, so that no scroll view clips it. The inner line shows on a filled control. */
      :focus-visible:where(:not(input, textarea, h1)),
      [type='range']:focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--paper);
      }
      /* A screen's heading takes focus only so that a screen reader starts there. */
      h1 {
        outline: none;
      }
      /* As on a phone, a long word wraps instead of pushing its siblings off the screen. */
      :where([lang]) {
        min-width: 0;
      }
      /* A covered screen keeps its layout, but takes no focus and no rendering time. */
      [aria-hidden='true'] :is(main, nav) {
        content-visibility: hidden;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* For src/ui/touchable.web.tsx: a View's defaults, which any other style overrides. */
      :where([data-press-effect]) {
        position: relative;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        box-sizing: border-box;
        min-width: 0;
        min-height: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        cursor: pointer;
      }
      .tap-button {
        position: absolute;
        inset: 0;
        width: 100%;
      }
      [data-press-effect='wash']:active {
        background-color: var(--wash);
      }
      [data-press-effect='fade']:active {
        opacity: 0.8;
      }
      [data-press-effect='overlay']:active {
        background-color: var(--paper);
        opacity: 0.2;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
    <script>
      // Applies what src/platform/window-appearance.web.ts saved, before the first paint.
      {
        const root = document.documentElement;
        const saved = { theme: 'system' };
        try {
          Object.assign(saved, JSON.parse(localStorage.getItem('hisn-appearance')));
        } catch {
          // The browser blocks storage, so the system's appearance applies.
        }
        const systemScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
        const systemLanguage = navigator.languages
          .map((tag) => tag.split('-')[0])
          .find((language) => ['ar', 'en'].includes(language));
        root.lang = saved.language ?? systemLanguage ?? 'en';
        root.dir = root.lang === 'ar' ? 'rtl' : 'ltr';
        root.dataset.scheme = saved.theme === 'system' ? systemScheme : saved.theme;
        document.title = saved.title ?? document.title;
        document.querySelector('meta[name="theme-color"]').content =
          getComputedStyle(root).getPropertyValue('--paper');
      }
    </script>
  </head>
  <body>
    <noscript>
      <p lang="ar" dir="rtl">يحتاج حصن المسلم إلى تفعيل جافاسكربت في المتصفح.</p>
      <p>Hisn al-Muslim needs JavaScript to be turned on.</p>
    </noscript>
    <div id="root"></div>
    <div id="announcements" role="log" aria-live="polite"></div>
    <script>
      // The first use of Intl loads its locale data. Here that overlaps the bundle's download.
      new Intl.DateTimeFormat();
    </script>
  </body>
</html>
