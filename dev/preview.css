/* A phone draws no focus ring around a field; TextField changes its border instead. */
input,
textarea {
  outline: none;
}
