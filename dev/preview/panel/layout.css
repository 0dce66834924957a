:root {
  color-scheme: light dark;
  --page: light-dark(#e9eef5, #090c11);
  --surface: light-dark(#ffffff, #182230);
  --inset: light-dark(#f1f5f9, #1f2d3d);
  --divider: light-dark(#dde4ee, #263242);
  --control: light-dark(#8492a6, #64748b);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#58677c, #9aa9bd);
  --accent: light-dark(#1260c8, #00e592);
  --tint: light-dark(#e8f2ff, #10352f);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 13px/1.45 -apple-system, BlinkMacSystemFont, Inter, Roboto, system-ui, sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

main {
  display: flex;
  justify-content: center;
  gap: 16px;
  height: 100vh;
  padding-left: 16px;
}

.bezel {
  flex: none;
  align-self: center;
  margin: 12px;
  padding: 11px;
  border-radius: 56px;
  background: #05070a;
  box-shadow: 0 0 0 2px #3b4656, 0 24px 60px rgb(15 23 42 / 30%);
}

/* A short window shortens the phone. Scaling it would blur text and open seams between rows. */
.bezel iframe {
  max-height: max(568px, 100vh - 46px);
  display: block;
  border: 0;
  border-radius: 45px;
}

.panel {
  flex: 0 1 1040px;
  min-width: 320px;
  padding: 28px 24px 16px 8px;
  overflow-y: auto;
}

header {
  display: grid;
  gap: 4px;
  max-width: 680px;
  margin-bottom: 18px;
  color: var(--muted);
  font-size: 14px;
}

h1 {
  color: var(--text);
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.5px;
  line-height: 1.1;
}

.eyebrow {
  color: var(--accent);
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.login {
  margin-top: 6px;
  color: var(--text);
  font-weight: 600;
}

.login code {
  margin-left: 4px;
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--surface);
  user-select: all;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  column-gap: 12px;
}

section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border: 1px solid var(--divider);
  border-radius: 18px;
  background: var(--surface);
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 15px;
  font-weight: 800;
}

.section-icon {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 9px;
  background: var(--tint);
  color: var(--accent);
}

@media (max-width: 760px) {
  main {
    flex-direction: column;
    align-items: center;
    height: auto;
    padding: 0;
  }

  .panel {
    flex: none;
    padding: 16px;
  }
}
