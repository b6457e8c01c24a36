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

/* Gives a switch the shape that it has on an iPhone. Its children are the track and the thumb. */
[data-testid='switch'] {
  width: 51px !important;
  height: 31px !important;
}

[data-testid='switch'] > :nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

[data-testid='switch'] > :nth-child(2) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 !important;
  background: white !important;
}

[data-testid='switch']:has(> :checked) > :nth-child(2) {
  left: 22px !important;
}
