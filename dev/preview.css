/* A phone draws no focus ring around a field; TextField changes its border instead. */
input,
textarea {
  outline: none;
}

/* Tailwind's reset would override `placeholderTextColor`. */
input::placeholder {
  color: var(--placeholderTextColor);
}
