@font-face {
  font-family: Manrope;
  font-weight: 500;
  src: url('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  src: url('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--canvas);
  color: var(--text);
  color-scheme: light dark;
  font:
    500 15px/22px Manrope,
    sans-serif;
  overflow-wrap: anywhere;
  scrollbar-gutter: stable;
}

body {
  max-width: 1160px;
  margin: 0 auto;
  padding: 0 8px 32px;
}

h1,
h2,
h3 {
  font-size: 18px;
  font-weight: 800;
  line-height: 28px;
}

h1,
h2,
.order-number {
  font-size: 22px;
}

h1 {
  white-space: nowrap;
}

.order-number {
  letter-spacing: 2px;
}

.muted {
  color: var(--textSecondary);
  font-size: 14px;
  font-weight: 500;
}

.block {
  padding: 20px 24px;
  border-radius: 28px;
  background: var(--surface);
}

.page-header {
  margin-bottom: 8px;
  border-radius: 0 0 28px 28px;
}

.inset {
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--fill);
  font-size: 14px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.grow {
  flex: 1;
}

.list-row {
  padding: 10px 0;
}

.list-row + .list-row {
  border-top: 1px solid var(--divider);
}

.menu-category {
  margin-top: 12px;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  gap: 8px;
}

.master-detail {
  display: grid;
  grid-template-columns: 300px 1fr;
  align-items: start;
  gap: 8px;
}

.master-list {
  position: sticky;
  top: 8px;
  max-height: calc(100vh - 104px);
  padding: 12px;
  overflow-y: auto;
}

.empty-state {
  align-items: center;
  padding: 96px 24px;
  text-align: center;
}

iframe {
  height: 560px;
  border: 0;
  border-radius: 20px;
}

pre {
  white-space: pre-wrap;
}

@media (max-width: 720px) {
  .master-detail {
    grid-template-columns: 1fr;
  }

  .master-list {
    position: static;
    max-height: 220px;
  }
}
