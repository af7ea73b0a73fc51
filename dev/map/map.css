div.map-surface {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
  user-select: none;
}

.map-tile {
  overflow: hidden;
  /* At a fractional zoom an edge falls between pixels, where a slight overlap leaves no seam. */
  width: 256.5px !important;
  height: 256.5px !important;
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
  transform: translate(
    round(var(--origin-x) + var(--x) * var(--scale), var(--pixel)),
    round(var(--origin-y) + var(--y) * var(--scale), var(--pixel))
  );
}

button.map-marker {
  cursor: pointer;
  pointer-events: auto;
}
