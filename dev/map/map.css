div.map-surface {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
  user-select: none;
}

.map-tile {
  overflow: hidden;
  /* At a fractional zoom two tiles share an edge pixel; adding their halves leaves no seam. */
  mix-blend-mode: plus-lighter;
}

.map-tile img {
  display: block;
  width: 100%;
  height: 100%;
  transform-origin: 0 0;
}

.map-marker {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 0;
  border: 0;
  background: none;
  pointer-events: none;
  contain: layout size;
}

button.map-marker {
  cursor: pointer;
  pointer-events: auto;
}
