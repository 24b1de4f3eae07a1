/* In a desktop window the app sits in a phone-width column. */
@media (min-width: 520px) {
  body {
    background: #e5e7eb;
  }

  #root {
    width: 400px;
    margin: 0 auto;
    overflow: hidden;
    background: white;
    box-shadow: 0 0 40px rgb(53 57 73 / 20%);
  }
}

/* On a phone, flexible text narrows past its longest word. */
:where(.flex-1, .shrink) {
  min-width: 0;
}

/* React Native for Web turns a switch's thumb teal when it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* The browser's date input shows only while it is being typed in. */
.date-input {
  position: absolute;
  inset: 4px 0;
  width: 100%;
  background: white;
  font:
    18px system-ui,
    sans-serif;
  outline: none;
  opacity: 0;
}

.date-input:focus-within {
  opacity: 1;
}

/* Tailwind's base styles override the `placeholderTextColor` prop, which phones apply. */
#root ::placeholder,
#root :placeholder-shown {
  color: var(--placeholderTextColor);
}
