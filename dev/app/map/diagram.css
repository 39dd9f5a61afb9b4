/* SVG text gets the system font on a phone, and a serif one in a browser. */
svg text {
  font-family: -apple-system, 'Segoe UI', sans-serif;
}
