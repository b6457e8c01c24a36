html {
  background: #06283d;
}

@media (min-width: 500px) {
  body {
    width: 390px;
    margin: 0 auto !important;
    box-shadow: 0 0 48px rgb(0 0 0 / 50%);
    /* Modals are fixed-position children of body. Containment confines them to its width. */
    contain: paint;
  }
}

/* Text fields draw their own focus border. */
input,
textarea {
  outline: none;
}
