@tailwind base;
@tailwind components;
@tailwind utilities;

/* On a wide window the body is a phone-sized frame. Its transform contains fixed-position modals. */
@media (min-width: 900px) and (max-height: 1000px) and (hover: hover) {
  html {
    display: grid;
    place-items: center;
    background: #d6d3d1;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translate(0);
    clip-path: inset(0 round 40px);
  }
}

/* A phone selects no text during a drag. */
body {
  user-select: none;
}

/* A phone draws no focus ring around a text field, a modal or a heading. */
input:focus,
[role="dialog"]:focus,
[tabindex="-1"]:focus,
[aria-modal] :focus:not([role], button) {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
[role="switch"] [style*="rgb(0, 150, 136)"] {
  filter: brightness(0) invert(1) drop-shadow(0 1px 1px #00000080);
}
