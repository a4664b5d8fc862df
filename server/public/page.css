/* The base of every page that the server renders. */
@font-face {
  font-family: Onest;
  font-weight: 400;
  font-display: swap;
  src: url('/assets/fonts/400Regular/Onest_400Regular.ttf');
}
@font-face {
  font-family: Onest;
  font-weight: 600;
  font-display: swap;
  src: url('/assets/fonts/600SemiBold/Onest_600SemiBold.ttf');
}
@font-face {
  font-family: Onest;
  font-weight: 700;
  font-display: swap;
  src: url('/assets/fonts/700Bold/Onest_700Bold.ttf');
}

:root {
  --header: #10375c;
  --header-text: #fff;
  --header-secondary-text: #c5d4e5;
  --accent: #f2a154;
  --background: #f7f9fc;
  --surface: #fff;
  --border: #e2e8f0;
  --text: #10375c;
  --secondary-text: #5b6b82;
  --header-border: rgb(255 255 255 / 30%);
  --accent-text: #10375c;
  --primary: #10375c;
  --primary-text: #fff;
  --control-border: #8494ab;
  --neutral-background: #eef2f7;
  --info: #1d4ed8;
  --info-background: #dbeafe;
  --warning: #a85410;
  --warning-background: #fdf0e1;
  --success: #15803d;
  --success-background: #dcfce7;
  --success-fill: #3bb273;
  --danger: #b91c1c;
  --danger-background: #fee2e2;
  color-scheme: light dark;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --header: #12304f;
    --background: #0f172a;
    --surface: #1e293b;
    --border: #334155;
    --text: #f8fafc;
    --secondary-text: #a9b6c8;
    --primary: #f2a154;
    --primary-text: #10375c;
    --control-border: #7787a0;
    --neutral-background: #273449;
    --info: #93c5fd;
    --info-background: #1d3557;
    --warning: #f6b877;
    --warning-background: #3a2e22;
    --success: #5fd497;
    --success-background: #153a2b;
    --danger: #fca5a5;
    --danger-background: #44222a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/21px Onest,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 24px;
  line-height: 30px;
}

h2 {
  font-size: 17px;
  line-height: 22px;
}

.caption {
  color: var(--secondary-text);
  font-size: 13px;
  line-height: 18px;
}

.page-header {
  background: var(--header);
  border-radius: 0 0 18px 18px;
  color: var(--header-text);
  padding: 20px 0;
}

.page-column {
  margin: 0 auto;
  max-width: 680px;
  padding-inline: 16px;
}

.page-body {
  display: grid;
  gap: 12px;
  padding-block: 16px 32px;
}

.card {
  background: var(--surface);
  border-radius: 14px;
  box-shadow: 0 1px 4px rgb(16 55 92 / 7%);
  display: grid;
  gap: 8px;
  padding: 16px;
}
