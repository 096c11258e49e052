body {
  --system-font: 'Inter Variable', system-ui, sans-serif;
  --x-height: 0.546;
  font-family: var(--system-font);
}

body.material {
  --system-font: 'Roboto Variable', system-ui, sans-serif;
  --x-height: 0.528;
}

/* The phone */

body :is([dir='auto'], input, textarea) {
  font-family: var(--system-font);
}

:is(.glass, .material) * {
  scrollbar-width: none;
}

:is(.glass, .material) :is(input, textarea) {
  outline: none;
  font-size-adjust: calc(var(--x-height) * var(--font-scale));
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: fixed;
  pointer-events: none;
}

[data-bar-style='dark'] .status-bar {
  filter: invert(1);
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 0 28px 0 40px;
  color: white;
  font-size: 15px;
  font-weight: 600;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  backdrop-filter: grayscale(1) invert(1) contrast(10);
}

/* The preview page */

.preview {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  justify-content: safe center;
  gap: 20px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#d9dee0, #07090a);
  color: light-dark(#12191b, #edf1f1);
  font-size: 13px;
}

.phone-station {
  display: flex;
  gap: 16px;
}

.phone-station:last-child {
  flex-direction: row-reverse;
}

.phone-station iframe {
  width: 390px;
  height: clamp(640px, 100vh - 48px, 844px);
  border: 8px solid #20282a;
  border-radius: 52px;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 240px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px;
  border-radius: 16px;
  background: light-dark(white, #1b2224);
}

.panel :is(h2, p) {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}

.panel h2 {
  color: light-dark(#5a666a, #a3afb2);
  font-size: 11px;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}

.panel button {
  padding: 6px 11px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#e6f2f0, #1c3f3b);
  color: light-dark(#0b6158, #5fd4c0);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.panel button[aria-pressed='true'] {
  background: #0b6158;
  color: white;
}

.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}
