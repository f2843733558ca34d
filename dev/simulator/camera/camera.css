.bitmap-app {
  background: #202020;
  color: #fff;
}
.bitmap-app-game {
  background: linear-gradient(#1d1a45 50%, #15132e 50%);
}
.bitmap-app-page {
  position: relative;
  flex: 1;
  margin-bottom: 64px;
}
.bitmap-app-page canvas {
  position: absolute;
  inset: 0;
  max-width: 100%;
  max-height: 100%;
  margin: auto;
}

.gallery-grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
}
.gallery-item {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 12px;
  text-align: center;
  cursor: pointer;
}
.gallery-item canvas,
.gallery-upload-tile {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 12px;
  background: #d9e2fa;
  font-size: 32px;
  object-fit: cover;
}
.gallery-item input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.gallery-item:has(:focus-visible) {
  outline: auto;
}

.camera-preview,
.camera-preview > * {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.camera-preview[data-torch='true']::after {
  position: absolute;
  inset: 0;
  z-index: 1;
  background: radial-gradient(closest-side, rgb(255 250 225 / 30%), transparent);
  content: '';
  pointer-events: none;
}
