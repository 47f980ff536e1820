@font-face {
  font-family: Rubik;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf');
}

@font-face {
  font-family: Rubik;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf');
}

@font-face {
  font-family: Rubik;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: var(--gradient);
  color: var(--ink);
  font:
    1rem / 1.4 Rubik,
    sans-serif;
  overflow-wrap: anywhere;
}

#root {
  display: grid;
  gap: 8px;
  max-width: 52rem;
  margin: 0 auto;
  padding: 16px 12px 96px;
}

header {
  padding: 0 0 4px 6px;
}

h1 {
  color: var(--on-page);
  font-size: 1.5rem;
  font-weight: 600;
}

h2 {
  font-size: 1.25rem;
  font-weight: 500;
}

h2.small {
  font-size: 1rem;
}

.sign-in {
  justify-self: center;
  width: min(100%, 24rem);
  margin-top: 24px;
}

.sign-in h1 {
  font-size: 2.125rem;
  text-align: center;
}

.card {
  padding: 14px;
  border-radius: 16px;
  background: var(--card);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.card.stack,
dialog .stack {
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.grow {
  flex: 1 1 7rem;
}

.toast {
  position: fixed;
  inset: auto 15px 15px;
  max-width: 36rem;
  margin: auto;
}

.toast .banner {
  padding-block: 4px;
  border: 1px solid;
}

dialog {
  width: min(100% - 32px, 24rem);
  margin: auto;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  color: inherit;
  background: var(--card);
  text-align: center;
}

dialog button.grow {
  padding-inline: 12px;
}

dialog .field,
dialog .field-error {
  text-align: start;
}

dialog::backdrop {
  background: var(--scrim);
}
