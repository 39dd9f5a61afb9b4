/* Shows the app at a phone's width in a desktop window. */
body {
  background: #8a8a96;
}

#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

input:focus {
  outline: none;
}
