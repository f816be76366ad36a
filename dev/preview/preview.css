html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #eaf4f2;
  color: #14292c;
  font-family: AnekLatin-Regular, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither a focus outline nor a persistent scroll bar. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

#notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  pointer-events: none;
}

#notifications p {
  position: absolute;
  inset: 0 0 auto;
  margin: 0;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 4px 16px rgb(0 0 0 / 30%);
  animation: hide-notification 0.2s 4s forwards;
}

#notifications strong {
  display: block;
}

@keyframes hide-notification {
  to {
    opacity: 0;
  }
}

.picker {
  width: 264px;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 20px;
  color: inherit;
}

.picker::backdrop {
  background: rgb(0 0 0 / 45%);
}

.picker h2 {
  margin: 0 0 16px;
  font: 20px AnekLatin-SemiBold;
}

.picker input {
  box-sizing: border-box;
  width: 100%;
  height: 50px;
  padding: 0 12px;
  border: 1px solid #7f9395;
  border-radius: 8px;
  color: inherit;
  font: 18px AnekLatin-Regular;
}

.picker footer {
  margin: 12px -12px 0 0;
  text-align: right;
}

.picker button {
  min-width: 72px;
  height: 44px;
  border: 0;
  background: none;
  color: #0a7476;
  font: 17px AnekLatin-SemiBold;
  cursor: pointer;
}

/*
 * The browser's stack navigator sets `display: none` on a covered screen, whose list then measures
 * every row as 0 px high and renders them all. A phone keeps the covered screen's layout.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
