:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

* {
  font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, system-ui, sans-serif !important;
  scrollbar-width: none;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A phone grows a multiline input with its text. */
textarea {
  field-sizing: content;
}

select {
  cursor: pointer;
}

/* A page cannot set env(safe-area-inset-*), so this sizes the element that measures them. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#system {
  position: fixed;
  inset: 0;
  z-index: 100000;
  pointer-events: none;
}

#system button {
  border: 0;
  cursor: pointer;
  pointer-events: auto;
}

#system button:active {
  opacity: 0.8;
}

.system-bars {
  color: #0f172a;
}

.system-bars.over-dark {
  color: #f8fafc;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 2px 26px 0 34px;
}

/* Generated content, so that a test's text locator never matches the status bar. */
.status-bar::before {
  content: attr(data-time);
  flex: 1;
  font-size: 15px;
  font-weight: 600;
}

.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: var(--inset-top) 28px 70px;
  background: #0d1117;
  color: #f8fafc;
  text-align: center;
  pointer-events: auto;
}

.home {
  justify-content: center;
  background: linear-gradient(160deg, #1e3a5f, #0d1117);
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 68px;
  aspect-ratio: 1;
  border-radius: 24%;
  background: #1368d8;
  color: #fff;
}

.alarm-rings {
  display: grid;
  flex: none;
  place-items: center;
  width: 104px;
  height: 104px;
  margin: 11vh 0 9vh;
  border-radius: 50%;
  background: #10352f;
  box-shadow: 0 0 0 18px #102825, 0 0 0 40px #0f1b1c;
  color: #00e592;
}

.alarm-time {
  margin: 0;
  font-size: 72px;
  font-weight: 800;
  letter-spacing: -2px;
}

.alarm-time small {
  margin-left: 6px;
  font-size: 24px;
  letter-spacing: 0;
}

.alarm-title {
  flex: 1;
  margin: 4px 0 16px;
  overflow: hidden;
  font-size: 28px;
  font-weight: 800;
  overflow-wrap: anywhere;
}

.alarm button {
  flex: none;
  width: 100%;
  height: 76px;
  border-radius: 38px;
  background: #00e592;
  color: #04140d;
  font-size: 22px;
  font-weight: 800;
}

.banner {
  position: absolute;
  top: calc(var(--inset-top) + 4px);
  left: 8px;
  display: flex;
  align-items: center;
  gap: 10px;
  width: calc(100% - 16px);
  padding: 13px 14px;
  border-radius: 22px;
  background: #f1f5f9;
  box-shadow: 0 8px 30px rgb(0 0 0 / 28%);
  color: #0f172a;
  font-size: 14px;
  text-align: left;
}

.banner .app-icon {
  width: 38px;
}

.banner-text {
  display: grid;
  flex: 1;
  gap: 2px;
}

.banner small {
  align-self: start;
  color: #58677c;
}
