.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 40%), 1fr));
  gap: 0.5rem;
}

.tile {
  border-radius: var(--radius-control);
}

.tile:hover img {
  filter: brightness(0.92);
}

.thumbnail,
.stage {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  border-radius: var(--radius-control);
}

.thumbnail img,
.stage img {
  position: absolute;
  width: 100%;
  height: 100%;
}

.thumbnail {
  aspect-ratio: 1;
  color: var(--color-secondary-text);
  background: var(--color-border);
}

.thumbnail img {
  object-fit: cover;
}

.tag,
.status {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 1.5rem;
  padding-inline: 0.5rem;
  border-radius: var(--radius-pill);
  font: var(--font-pill);
}

.tag {
  bottom: 0.375rem;
  left: 0.375rem;
  color: var(--color-text);
  background: var(--color-surface);
}

.status {
  top: 0.375rem;
  right: 0.375rem;
}

.stage {
  height: max(94dvh - 10rem, 12rem);
  color: var(--color-header-secondary-text);
  background: var(--color-viewer-background);
}

.zoomableImage {
  object-fit: contain;
  cursor: zoom-in;
}

.zoomableImage[data-zoomed] {
  scale: 2.5;
  cursor: zoom-out;
  touch-action: none;
}

.arrow {
  position: absolute;
  border-radius: var(--radius-pill);
}

.arrow[aria-disabled='true'] {
  opacity: 0.3;
  cursor: default;
}

.notice {
  position: absolute;
  inset: auto 0.5rem 0.5rem;
}

.dropzone {
  position: absolute;
  inset: 0;
  pointer-events: none;
  display: grid;
  place-items: center;
  border: 2px dashed var(--color-accent);
  border-radius: var(--radius-card);
  color: var(--color-text);
  background: var(--color-background);
}

@media (width < 36em) {
  .stage {
    height: max(94dvh - 17rem, 12rem);
  }
}
